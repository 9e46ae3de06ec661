import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {colors, space, tones} from '../../constants/theme';
import AppText from '../Common/AppText';
import Icon from '../Common/Icon';

export default function Benefits() {
  const {t} = useTranslation();
  return (
    <View style={styles.list}>
      <AppText variant="kicker">{t('vip.benefits.title')}</AppText>
      {['blur', 'recognise'].map(benefit => (
        <View key={benefit} style={styles.benefit}>
          <Icon name="check" size={12} color={tones.accent.color} />
          <AppText variant="caption" color={colors.text} style={styles.text}>
            {t(`vip.benefits.${benefit}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {gap: space.xs},
  benefit: {alignItems: 'center', flexDirection: 'row', gap: space.sm},
  text: {flex: 1},
});
