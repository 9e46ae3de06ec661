import {useTranslation} from 'react-i18next';
import {FaSquareParking} from 'react-icons/fa6';
import {useApi} from '../api/hooks.js';
import {Pills, SearchBox} from '../components/Filters.jsx';
import PagedList from '../components/PagedList.jsx';
import PageHeading from '../components/PageHeading.jsx';
import SpotTable from '../components/SpotTable.jsx';
import StateView from '../components/StateView.jsx';
import {useListParams} from '../tools/useListParams.js';

const STATUSES = ['approved', 'hidden', 'rejected'];

export default function Spots() {
  const {t} = useTranslation();
  const [params, change] = useListParams({status: 'approved'});
  const request = useApi('/spots', params);

  return (
    <>
      <PageHeading kicker={t('spots.kicker')} title={t('spots.title')} />
      <div className="row apart">
        <Pills
          options={STATUSES.map(status => [status, t(`badges.${status}`)])}
          value={params.status}
          onChange={status => change({status})}
        />
        <SearchBox
          label={t('spots.search')}
          value={params.search}
          onSearch={search => change({search})}
        />
      </div>
      <PagedList
        request={request}
        empty={
          <StateView
            Icon={FaSquareParking}
            title={t('spots.empty')}
            text={t(params.search ? 'common.noMatch' : 'spots.emptyText')}
          />
        }>
        {spots => <SpotTable spots={spots} without="status" />}
      </PagedList>
    </>
  );
}
