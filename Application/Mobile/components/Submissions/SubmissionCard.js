import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {space} from '../../constants/theme';
import {describeProblem, describeRejection} from '../../tools/contribute/describeProblem';
import {useOutbox} from '../../tools/contribute/outbox';
import {formatDateTime} from '../../tools/format';
import AppText from '../Common/AppText';
import Badge from '../Common/Badge';
import Banner from '../Common/Banner';
import Card from '../Common/Card';
import ProgressBar from '../Common/ProgressBar';
import DraftImage from '../Contribute/DraftImage';
import SpotSummary from '../Parking/SpotSummary';
import SubmissionActions from './SubmissionActions';

const TONES = {
  queued: 'warning',
  returned: 'warning',
  pending: 'accent',
  approved: 'success',
  rejected: 'danger',
  hidden: 'danger',
};

function RewardBadge({submission: {status, rewardGranted, rewardEligible}}) {
  const {t} = useTranslation();
  if (rewardGranted) {
    return <Badge tone="success" icon="crown" label={t('contribute.reward.granted')} />;
  }
  if (status !== 'pending') return null;
  return rewardEligible ? (
    <Badge icon="crown" label={t('contribute.reward.ifApproved')} />
  ) : (
    <Badge label={t('contribute.reward.ordinary')} />
  );
}

export default function SubmissionCard({submission, onStale}) {
  const {t} = useTranslation();
  const {id, status, photos, problem, rejectReason} = submission;
  const fraction = useOutbox(outbox => (outbox.sendingId === id ? outbox.fraction : null));
  const title =
    submission.addressText.trim() || submission.description.trim() || t('parking.noAddress');
  const idle = fraction === null;

  return (
    <Card role="group" aria-label={title} style={styles.card}>
      <SpotSummary
        photo={<DraftImage photo={photos[0]} style={StyleSheet.absoluteFill} />}
        title={title}
        caption={formatDateTime(submission.at)}>
        <View style={styles.row}>
          <Badge tone={TONES[status]} label={t(`contribute.status.${idle ? status : 'sending'}`)} />
          <RewardBadge submission={submission} />
        </View>
      </SpotSummary>
      {rejectReason ? (
        <Banner
          icon="comment"
          title={t('contribute.moderatorSays')}
          text={describeRejection(rejectReason)}
        />
      ) : null}
      {problem && <Banner tone="warning" text={describeProblem({code: problem})} />}
      {idle && status === 'queued' && (
        <AppText variant="caption">{t('contribute.queuedText')}</AppText>
      )}
      {!idle && <ProgressBar label={t('contribute.uploading')} fraction={fraction} />}
      {idle && <SubmissionActions submission={submission} onStale={onStale} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {padding: space.md},
  row: {alignItems: 'center', flexDirection: 'row', flexWrap: 'wrap', gap: 6},
});
