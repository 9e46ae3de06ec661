import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {space} from '../../constants/theme';
import {describeJobError} from '../../tools/describeJobError';
import Banner from '../Common/Banner';
import Card from '../Common/Card';
import JobProgress from '../Common/JobProgress';

/** The progress of `useImport`, and each file that it refused. */
export default function ImportStatus({importing: {job, refused, dismiss}}) {
  const {t} = useTranslation();
  return (
    <>
      {job.running && (
        <Card style={styles.card}>
          <JobProgress label={t('videos.import.running')} job={job} />
        </Card>
      )}
      {refused.map((failure, index) => (
        <Banner
          key={index}
          tone="danger"
          title={t('videos.import.refused', {name: failure.name})}
          text={describeJobError(failure.error)}
          action={{title: t('common.close'), onPress: () => dismiss(failure)}}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  card: {paddingBottom: space.sm},
});
