import {useTranslation} from 'react-i18next';
import {FaMagnifyingGlass} from 'react-icons/fa6';
import {Link} from 'react-router-dom';
import PageHeading from '../components/PageHeading.jsx';
import StateView from '../components/StateView.jsx';

/** `kind` is what was looked for: a page, a spot or a user. */
export default function Missing({kind = 'page', to = '/'}) {
  const {t} = useTranslation();
  return (
    <>
      <PageHeading kicker={t('common.backOffice')} title={t('missing.title')} />
      <StateView
        Icon={FaMagnifyingGlass}
        title={t(`missing.${kind}.title`)}
        text={t(`missing.${kind}.text`)}>
        <Link className="button" to={to}>
          {t(`missing.${kind}.back`)}
        </Link>
      </StateView>
    </>
  );
}
