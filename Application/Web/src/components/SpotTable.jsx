import {useTranslation} from 'react-i18next';
import Age from './Age.jsx';
import Badge, {RewardBadge} from './Badge.jsx';
import {UserLink} from './Links.jsx';
import SpotSummary from './SpotSummary.jsx';
import Table from './Table.jsx';

const COLUMNS = {
  spot: spot => <SpotSummary spot={spot} />,
  author: spot => <UserLink id={spot.authorId} name={spot.authorName} />,
  status: spot => <Badge name={spot.status} />,
  reward: spot => <RewardBadge spot={spot} />,
  submitted: spot => <Age date={spot.submittedAt} />,
};

export default function SpotTable({spots, without}) {
  const {t} = useTranslation();
  return <Table label={t('spots.title')} columns={COLUMNS} items={spots} without={without} />;
}
