import {ALERT_GROWTH} from '@kerbsight/engine/live/alert.js';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Animated from 'react-native-reanimated';
import {colors, space, surface} from '../../constants/theme';
import AppText from '../Common/AppText';
import approachOf from './approachOf';

/** The growth at which each bar lights: three green, three amber, three red. */
const BARS = Array.from({length: 9}, (_, index) =>
  index ? (index * ALERT_GROWTH) / 6 : -Infinity,
);
const colorOf = index => approachOf(((index + 0.5) * ALERT_GROWTH) / 6).color;
// Pictures may come only three times a second.
const EASE = {transitionDuration: 180, transitionProperty: 'backgroundColor'};

/** `growth` is null with no vehicle ahead. A meter that `isBlind` claims nothing about the road. */
export default function ApproachMeter({growth, isBlind}) {
  const {t} = useTranslation();
  const {name, color} = approachOf(growth);
  const text = t(`warning.approach.${isBlind ? 'unknown' : name}`);
  const lit = growth === null ? 0 : BARS.filter(least => growth > least).length;
  return (
    <View
      accessible
      role="meter"
      aria-label={t('warning.approach.title')}
      aria-valuemin={0}
      aria-valuemax={BARS.length}
      aria-valuenow={lit}
      aria-valuetext={text}
      style={styles.meter}>
      <AppText variant="kicker">{t('warning.approach.title')}</AppText>
      <AppText variant="heading" color={color} numberOfLines={1}>
        {text}
      </AppText>
      <View style={styles.bars}>
        {BARS.map((least, index) => (
          <Animated.View
            key={least}
            style={[styles.bar, index < lit && {backgroundColor: colorOf(index)}, EASE]}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  meter: {...surface, flex: 1, gap: 2, justifyContent: 'center', padding: space.md},
  bars: {flexDirection: 'row', gap: 3, marginTop: space.xs},
  bar: {backgroundColor: colors.border, borderRadius: 3, flex: 1, height: 14},
});
