import {useTranslation} from 'react-i18next';
import {FaClockRotateLeft} from 'react-icons/fa6';
import {Link} from 'react-router-dom';
import {useApi} from '../api/hooks.js';
import LogTable from '../components/LogTable.jsx';
import PagedList from '../components/PagedList.jsx';
import PageHeading from '../components/PageHeading.jsx';
import StateView from '../components/StateView.jsx';
import {useListParams} from '../tools/useListParams.js';

export default function Log() {
  const {t} = useTranslation();
  const [params] = useListParams();
  const request = useApi('/log', params);

  return (
    <>
      <PageHeading kicker={t('log.kicker')} title={t('log.title')}>
        {(params.spotId || params.userId) && (
          <Link className="button" to="/log">
            {t('common.clearFilter')}
          </Link>
        )}
      </PageHeading>
      <PagedList
        request={request}
        empty={
          <StateView Icon={FaClockRotateLeft} title={t('log.empty')} text={t('log.emptyText')} />
        }>
        {lines => <LogTable lines={lines} />}
      </PagedList>
    </>
  );
}
