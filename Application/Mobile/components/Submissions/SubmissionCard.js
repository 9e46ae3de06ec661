import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {colors, radius, space} from '../../constants/theme';
import {describeProblem, describeRejection} from '../../tools/contribute/describeProblem';
import {useOutbox} from '../../tools/contribute/outbox';
import {formatDateTime} from '../../tools/format';
import AppText from '../Common/AppText';
import Badge from '../Common/Badge';
import Banner from '../Common/Banner';
import Button from '../Common/Button';
import Card from '../Common/Card';
import IconButton from '../Common/IconButton';
import ProgressBar from '../Common/ProgressBar';
import DraftImage from '../Contribute/DraftImage';
import useSubmissionActions from './useSubmissionActions';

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
  const actions = useSubmissionActions(submission, onStale);
  const title =
    submission.addressText.trim() || submission.description.trim() || t('parking.noAddress');
  const idle = fraction === null;

  return (
    <Card role="group" aria-label={title} style={styles.card}>
      <View style={styles.head}>
        <DraftImage photo={photos[0]} style={styles.photo} />
        <View style={styles.words}>
          <AppText variant="label" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="caption" numeric>
            {formatDateTime(submission.at)}
          </AppText>
          <View style={styles.row}>
            <Badge
              tone={TONES[status]}
              label={t(`contribute.status.${idle ? status : 'sending'}`)}
            />
            <RewardBadge submission={submission} />
          </View>
        </View>
      </View>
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
      {idle && actions.length > 0 && (
        <View style={styles.row}>
          {actions.map(({name, ...action}) =>
            name === 'delete' ? (
              <IconButton
                key={name}
                icon="trash"
                color={colors.danger}
                label={action.title}
                disabled={action.busy}
                onPress={action.onPress}
              />
            ) : (
              <Button key={name} variant="secondary" style={styles.action} {...action} />
            ),
          )}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {padding: space.md},
  head: {flexDirection: 'row', gap: space.md},
  photo: {borderRadius: radius.md, height: 72, width: 72},
  words: {flex: 1, gap: space.xs},
  row: {alignItems: 'center', flexDirection: 'row', flexWrap: 'wrap', gap: 6},
  action: {flexGrow: 1},
});
