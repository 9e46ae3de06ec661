import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {space} from '../../constants/theme';
import {formatDuration} from '../../tools/format';
import AppText from './AppText';
import Button from './Button';
import ProgressBar from './ProgressBar';

/** The progress, time left and cancel button of a job from `useJob`. */
export default function JobProgress({label, job, onCancel = job.cancel}) {
  const {t} = useTranslation();
  return (
    <View style={styles.progress}>
      <ProgressBar label={label} fraction={job.fraction ?? 0} />
      <View style={styles.foot}>
        <AppText variant="caption" numeric style={styles.time}>
          {job.secondsLeft === undefined
            ? t('common.estimating')
            : t('common.timeLeft', {time: formatDuration(Math.ceil(job.secondsLeft))})}
        </AppText>
        <Button
          variant="plain"
          title={t('common.cancel')}
          onPress={onCancel}
          style={styles.cancel}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: {alignSelf: 'stretch', gap: space.xs},
  foot: {alignItems: 'center', flexDirection: 'row'},
  time: {flex: 1},
  cancel: {marginRight: -space.sm},
});
