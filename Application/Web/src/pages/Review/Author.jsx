import {useTranslation} from 'react-i18next';
import Badge from '../../components/Badge.jsx';
import BanButton from '../../components/BanButton.jsx';
import {UserLink} from '../../components/Links.jsx';
import UserHistory from '../../components/UserHistory.jsx';

export default function Author({author}) {
  const {t} = useTranslation();
  return (
    <section className="card stack close" aria-label={t('columns.author')}>
      <div className="row apart">
        <div>
          <p className="kicker">{t('columns.author')}</p>
          <h2 className="row">
            <UserLink id={author.id} name={author.displayName} />
            {author.banned && <Badge name="banned" />}
          </h2>
        </div>
        <BanButton user={author} />
      </div>
      <UserHistory user={author} />
    </section>
  );
}
