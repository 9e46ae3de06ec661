import {useTranslation} from 'react-i18next';
import {FaFlag} from 'react-icons/fa6';
import {useApi} from '../api/hooks.js';
import {Pills} from '../components/Filters.jsx';
import PagedList from '../components/PagedList.jsx';
import PageHeading from '../components/PageHeading.jsx';
import StateView from '../components/StateView.jsx';
import {useListParams} from '../tools/useListParams.js';
import ReportCard from './Reports/ReportCard.jsx';
import './Reports.css';

const STATUSES = ['open', 'resolved', 'dismissed'];

export default function Reports() {
  const {t} = useTranslation();
  const [params, change] = useListParams({status: 'open'});
  const request = useApi('/reports', params);

  return (
    <>
      <PageHeading kicker={t('reports.kicker')} title={t('reports.title')}>
        {params.spotId && (
          <button className="button" onClick={() => change({spotId: ''})}>
            {t('common.clearFilter')}
          </button>
        )}
      </PageHeading>
      <Pills
        options={STATUSES.map(status => [status, t(`badges.${status}`)])}
        value={params.status}
        onChange={status => change({status})}
      />
      <PagedList
        request={request}
        empty={
          <StateView
            Icon={FaFlag}
            title={t(`reports.empty.${params.status}`)}
            text={t('reports.emptyText')}
          />
        }>
        {reports => reports.map(report => <ReportCard key={report.id} report={report} />)}
      </PagedList>
    </>
  );
}
