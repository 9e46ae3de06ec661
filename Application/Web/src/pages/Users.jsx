import {t} from 'i18next';
import {FaUsers} from 'react-icons/fa6';
import {useApi} from '../api/hooks.js';
import Badge from '../components/Badge.jsx';
import {Pills, SearchBox} from '../components/Filters.jsx';
import {UserLink} from '../components/Links.jsx';
import PagedList from '../components/PagedList.jsx';
import PageHeading from '../components/PageHeading.jsx';
import StateView from '../components/StateView.jsx';
import Table from '../components/Table.jsx';
import {formatDate} from '../tools/format.js';
import {useListParams} from '../tools/useListParams.js';

const COLUMNS = {
  user: user => (
    <strong className="row">
      <UserLink id={user.id} name={user.displayName} />
      {user.banned && <Badge name="banned" />}
    </strong>
  ),
  provider: user => t(`users.${user.provider}`),
  approved: user => user.approved,
  rejected: user => user.rejected,
  reports: user => user.reports,
  joined: user => <span className="caption unbroken">{formatDate(user.createdAt)}</span>,
};

export default function Users() {
  const [params, change] = useListParams();
  const request = useApi('/users', params);

  return (
    <>
      <PageHeading kicker={t('users.kicker')} title={t('users.title')} />
      <div className="row apart">
        <Pills
          options={[
            ['', t('users.all')],
            ['true', t('badges.banned')],
          ]}
          value={params.banned ?? ''}
          onChange={banned => change({banned})}
        />
        <SearchBox
          label={t('users.search')}
          value={params.search}
          onSearch={search => change({search})}
        />
      </div>
      <PagedList
        request={request}
        empty={
          <StateView
            Icon={FaUsers}
            title={t('users.empty')}
            text={t(params.search || params.banned ? 'common.noMatch' : 'users.emptyText')}
          />
        }>
        {users => <Table label={t('users.title')} columns={COLUMNS} items={users} />}
      </PagedList>
    </>
  );
}
