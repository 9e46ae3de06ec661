import {useTranslation} from 'react-i18next';
import {FaSquareParking} from 'react-icons/fa6';
import {useParams} from 'react-router-dom';
import {useApi} from '../api/hooks.js';
import BanButton from '../components/BanButton.jsx';
import Banner from '../components/Banner.jsx';
import Loaded from '../components/Loaded.jsx';
import PagedList from '../components/PagedList.jsx';
import PageHeading from '../components/PageHeading.jsx';
import RecentDecisions from '../components/RecentDecisions.jsx';
import SpotTable from '../components/SpotTable.jsx';
import StateView from '../components/StateView.jsx';
import UserHistory from '../components/UserHistory.jsx';
import {formatName} from '../tools/format.js';
import {useListParams} from '../tools/useListParams.js';
import Missing from './Missing.jsx';

export default function User() {
  const {t} = useTranslation();
  const {id} = useParams();
  const [{page}] = useListParams();
  const request = useApi(`/users/${encodeURIComponent(id)}`);
  const spots = useApi('/spots', {authorId: id, page});

  return (
    <Loaded request={request} missing={<Missing kind="user" to="/users" />}>
      {({user}) => (
        <>
          <PageHeading kicker={t('columns.user')} title={formatName(user.displayName, user.id)}>
            <BanButton user={user} />
          </PageHeading>
          {user.banned && <Banner tone="warning">{t('users.isBanned')}</Banner>}
          <div className="card stack close">
            <UserHistory user={user} />
            <p className="caption">{t('users.id', {id: user.id})}</p>
          </div>
          <section className="stack close">
            <h2>{t('users.submissions')}</h2>
            <PagedList
              request={spots}
              empty={
                <StateView
                  Icon={FaSquareParking}
                  title={t('spots.empty')}
                  text={t('users.noSubmissions')}
                />
              }>
              {items => <SpotTable spots={items} without="author" />}
            </PagedList>
          </section>
          <RecentDecisions filter={{userId: user.id}} without="user" />
        </>
      )}
    </Loaded>
  );
}
