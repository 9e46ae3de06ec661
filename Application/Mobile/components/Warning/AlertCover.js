import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {colors, space} from '../../constants/theme';
import AppText from '../Common/AppText';
import Icon from '../Common/Icon';

export default function AlertCover() {
  const {t} = useTranslation();
  return (
    <View accessible role="alert" style={[StyleSheet.absoluteFill, styles.cover]}>
      <Icon name="triangle-exclamation" size={128} />
      <AppText variant="display" centred>
        {t('warning.alert.title')}
      </AppText>
      <AppText variant="title" centred>
        {t('warning.alert.text')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    alignItems: 'center',
    backgroundColor: colors.dangerFill,
    gap: space.md,
    justifyContent: 'center',
    padding: space.xl,
    pointerEvents: 'none',
  },
});
