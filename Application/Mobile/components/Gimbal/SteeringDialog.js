import {SENSITIVITY} from '@kerbsight/engine/live/gimbalController.js';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useGimbalSettings} from '../../tools/live/liveSettings';
import AppText from '../Common/AppText';
import Button from '../Common/Button';
import ChoiceRow from '../Common/ChoiceRow';
import Dialog from '../Common/Dialog';
import SliderField from '../Common/SliderField';
import SwitchRow from '../Common/SwitchRow';

const AXES = ['both', 'pan', 'tilt'];

export default function SteeringDialog({onClose}) {
  const {t} = useTranslation();
  const settings = useGimbalSettings();
  const setting = name => ({
    value: settings[name],
    onChange: value => useGimbalSettings.setState({[name]: value}),
  });
  return (
    <Dialog title={t('gimbal.steering.title')} onClose={onClose}>
      <View>
        <ChoiceRow
          icon="up-down-left-right"
          title={t('gimbal.steering.direction')}
          options={AXES.map(value => ({value, label: t(`gimbal.steering.axes.${value}`)}))}
          {...setting('axes')}
        />
        <SliderField
          label={t('gimbal.steering.sensitivity')}
          {...SENSITIVITY}
          {...setting('sensitivity')}
        />
        <SwitchRow
          icon="left-right"
          title={t('gimbal.steering.invertPan')}
          {...setting('invertPan')}
        />
        <SwitchRow
          icon="up-down"
          title={t('gimbal.steering.invertTilt')}
          {...setting('invertTilt')}
        />
        <AppText variant="caption">{t('gimbal.steering.invertText')}</AppText>
      </View>
      <Button title={t('common.done')} onPress={onClose} />
    </Dialog>
  );
}
