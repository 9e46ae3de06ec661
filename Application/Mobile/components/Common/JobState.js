import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {space} from '../../constants/theme';
import JobProgress from './JobProgress';
import StateView from './StateView';

/** A screen's content while it waits for a long job. The rest of the props are JobProgress's. */
export default function JobState({icon, title, ...progress}) {
  const {t} = useTranslation();
  return (
    <StateView icon={icon} title={title} text={t('blur.keepOpen')}>
      <View style={styles.progress}>
        <JobProgress {...progress} />
      </View>
    </StateView>
  );
}

const styles = StyleSheet.create({
  progress: {alignSelf: 'stretch', marginTop: space.md},
});
