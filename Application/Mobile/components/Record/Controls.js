import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {target} from '../../constants/theme';
import {useRecorderSettings} from '../../tools/recorder/recorderSettings';
import IconButton from '../Common/IconButton';
import StartStopButton, {START_STOP_SIZE} from './StartStopButton';

/** The record button between mute and dim. They keep their room, so that "Save moment" never moves. */
export default function Controls({landscape, hidden, onDim, ...button}) {
  const {t} = useTranslation();
  const muted = useRecorderSettings(settings => settings.muted);
  if (hidden) return <View style={styles.room} />;
  return (
    <View style={[styles.controls, !landscape && styles.across]}>
      <IconButton
        icon={muted ? 'microphone-slash' : 'microphone'}
        label={t(muted ? 'record.unmute' : 'record.mute')}
        size={target.driving}
        active={muted}
        onPress={() => useRecorderSettings.setState({muted: !muted})}
      />
      <StartStopButton {...button} />
      <IconButton icon="moon" label={t('record.dim')} size={target.driving} onPress={onDim} />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {alignItems: 'center', justifyContent: 'space-around'},
  room: {height: START_STOP_SIZE, pointerEvents: 'none', width: START_STOP_SIZE},
  across: {flexDirection: 'row'},
});
