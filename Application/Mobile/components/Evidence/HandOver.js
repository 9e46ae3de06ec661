import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {space} from '../../constants/theme';
import {notify} from '../../tools/notify';
import {useServices} from '../../tools/ServicesContext';
import {saveAllToPhotos, shareAll} from '../../tools/violations/evidence';
import Button from '../Common/Button';
import JobFailure from '../Common/JobFailure';
import useAction from '../Common/useAction';

export default function HandOver({evidence}) {
  const {t} = useTranslation();
  const services = useServices();
  const {run, busy, failure} = useAction();
  const save = async () => {
    await saveAllToPhotos(services, evidence);
    notify(t('evidence.savedToPhotos'));
  };
  return (
    <>
      {failure && <JobFailure error={failure.error} />}
      <View style={styles.buttons}>
        <Button
          variant="secondary"
          title={t('evidence.saveToPhotos')}
          busy={busy === 'save'}
          onPress={() => run('save', save)}
          style={styles.button}
        />
        <Button
          icon="share-nodes"
          title={t('evidence.shareAll')}
          busy={busy === 'share'}
          onPress={() => run('share', () => shareAll(services, evidence))}
          style={styles.button}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: space.sm},
  button: {flexGrow: 1},
});
