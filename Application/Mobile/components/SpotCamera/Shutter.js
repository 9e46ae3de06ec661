import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {colors, radius, space} from '../../constants/theme';
import Touchable from '../Common/Touchable';

export default function Shutter(props) {
  const {t} = useTranslation();
  return (
    <Touchable aria-label={t('contribute.camera.shutter')} style={styles.ring} {...props}>
      <View style={styles.disc} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: {
    borderColor: colors.text,
    borderRadius: radius.pill,
    borderWidth: 3,
    height: 80,
    padding: space.xs,
    width: 80,
  },
  disc: {backgroundColor: colors.text, borderRadius: radius.pill, flex: 1},
});
