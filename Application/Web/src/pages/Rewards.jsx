import {isActive} from '@kerbsight/rules';
import {useTranslation} from 'react-i18next';
import {FaGift} from 'react-icons/fa6';
import {useApi} from '../api/hooks.js';
import Age from '../components/Age.jsx';
import Badge from '../components/Badge.jsx';
import {SpotLink, UserLink} from '../components/Links.jsx';
import PagedList from '../components/PagedList.jsx';
import PageHeading from '../components/PageHeading.jsx';
import StateView from '../components/StateView.jsx';
import Table from '../components/Table.jsx';
import {formatDate} from '../tools/format.js';
import {useListParams} from '../tools/useListParams.js';

function stateOf(reward) {
  if (!isActive(reward)) return 'ended';
  return new Date(reward.startsAt) > new Date() ? 'upcoming' : 'running';
}

const COLUMNS = {
  user: reward => (
    <strong>
      <UserLink id={reward.userId} name={reward.userName} />
    </strong>
  ),
  spot: reward => <SpotLink id={reward.spotId} address={reward.spotAddress} />,
  period: reward => `${formatDate(reward.startsAt)} – ${formatDate(reward.endsAt)}`,
  status: reward => <Badge name={stateOf(reward)} />,
  granted: reward => <Age date={reward.createdAt} />,
};

export default function Rewards() {
  const {t} = useTranslation();
  const [params] = useListParams();
  const request = useApi('/rewards', params);

  return (
    <>
      <PageHeading kicker={t('rewards.kicker')} title={t('rewards.title')} />
      <PagedList
        request={request}
        empty={
          <StateView Icon={FaGift} title={t('rewards.empty')} text={t('rewards.emptyText')} />
        }>
        {rewards => <Table label={t('rewards.title')} columns={COLUMNS} items={rewards} />}
      </PagedList>
    </>
  );
}
