import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {radius, space, surface, target, tones} from '../../../constants/theme';
import AppText from '../AppText';
import IconButton from '../IconButton';

/** The top of a live screen: back, its state after a dot of `tone`, and one more IconButton. */
export default function StatusRow({tone, label, action}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-left"
        label={t('common.back')}
        onPress={() => navigation.goBack()}
      />
      <View accessible role="status" style={styles.state}>
        <View style={[styles.dot, {backgroundColor: tones[tone].color}]} />
        <AppText variant="label" numberOfLines={1} maxFontSizeMultiplier={1.4} style={styles.label}>
          {label}
        </AppText>
      </View>
      <IconButton {...action} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: space.sm,
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  state: {
    ...surface,
    alignItems: 'center',
    borderRadius: radius.pill,
    flexDirection: 'row',
    flexShrink: 1,
    gap: space.sm,
    minHeight: target.normal,
    paddingHorizontal: space.lg,
  },
  dot: {borderRadius: radius.pill, height: 10, width: 10},
  label: {flexShrink: 1},
});
