import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {colors, radius, space, surface, tones} from '../../constants/theme';
import AppText from '../Common/AppText';
import Badge from '../Common/Badge';
import {useLargeText} from '../Common/textSize';
import Touchable from '../Common/Touchable';

export default function PlanPicker({plans, chosen, current, onChoose}) {
  const {t} = useTranslation();
  const stacked = useLargeText();
  return (
    <View role="radiogroup" aria-label={t('vip.choosePlan')} style={styles.plans}>
      {plans.map(({plan, price, saving}) => (
        <Touchable
          key={plan}
          role="radio"
          aria-checked={plan === chosen}
          style={[styles.plan, plan === chosen && styles.chosen]}
          onPress={() => onChoose(plan)}>
          <View style={[styles.ring, plan === chosen && styles.chosenRing]} />
          <View style={[styles.words, !stacked && styles.inLine]}>
            <View style={[styles.name, !stacked && styles.words]}>
              <AppText variant="label">{t(`vip.plans.${plan}`)}</AppText>
              {plan === current && <Badge label={t('vip.current')} style={styles.badge} />}
              {plan !== current && saving > 0 && (
                <Badge tone="success" label={t('vip.saving', {saving})} style={styles.badge} />
              )}
            </View>
            <AppText variant="heading" numeric>
              {price}
            </AppText>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  plans: {gap: space.sm},
  plan: {
    ...surface,
    alignItems: 'center',
    borderRadius: radius.md,
    flexDirection: 'row',
    gap: space.md,
    minHeight: 56,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  chosen: {backgroundColor: tones.accent.ground, borderColor: colors.accent},
  ring: {
    borderColor: colors.secondary,
    borderRadius: radius.pill,
    borderWidth: 2,
    height: 20,
    width: 20,
  },
  chosenRing: {backgroundColor: colors.text, borderColor: colors.accent, borderWidth: 6},
  words: {flex: 1},
  inLine: {alignItems: 'center', flexDirection: 'row', gap: space.md},
  badge: {alignSelf: 'center'},
  name: {
    alignItems: 'center',
    columnGap: space.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
  },
});
