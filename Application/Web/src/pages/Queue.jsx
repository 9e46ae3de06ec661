import {useTranslation} from 'react-i18next';
import {FaCheck} from 'react-icons/fa6';
import {Link} from 'react-router-dom';
import {useApi} from '../api/hooks.js';
import PagedList from '../components/PagedList.jsx';
import PageHeading from '../components/PageHeading.jsx';
import SpotTable from '../components/SpotTable.jsx';
import StateView from '../components/StateView.jsx';
import {useListParams} from '../tools/useListParams.js';

export default function Queue() {
  const {t} = useTranslation();
  const [{page}] = useListParams();
  const request = useApi('/spots', {status: 'pending', page});
  const first = request.data?.items[0];

  return (
    <>
      <PageHeading kicker={t('queue.kicker')} title={t('queue.title')}>
        {first && (
          <Link className="button filled" to={`/queue/${first.id}`}>
            {t('queue.start')}
          </Link>
        )}
      </PageHeading>
      <PagedList
        request={request}
        empty={
          <StateView
            Icon={FaCheck}
            tone="success"
            title={t('queue.empty')}
            text={t('queue.emptyText')}
          />
        }>
        {spots => <SpotTable spots={spots} without="status" />}
      </PagedList>
    </>
  );
}
