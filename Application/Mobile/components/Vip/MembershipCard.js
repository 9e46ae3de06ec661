import {FREE_USES_PER_MONTH} from '@kerbsight/rules';
import {LinearGradient} from 'expo-linear-gradient';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {colors, radius, space, surface, tones} from '../../constants/theme';
import {useUsesLeft} from '../../tools/quotaStore';
import AppText from '../Common/AppText';
import Icon from '../Common/Icon';

/** Where the user stands: VIP and until when, or the free uses left. */
export default function MembershipCard({membership: {vip, summary}, children}) {
  const {t} = useTranslation();
  const left = useUsesLeft();
  return (
    <LinearGradient
      colors={[tones.accent.ground, colors.card]}
      start={{x: 0, y: 0}}
      end={{x: 1, y: 1}}
      style={[styles.card, vip && styles.vipCard]}>
      <View accessible style={styles.head}>
        <View style={styles.words}>
          <AppText variant="heading">{t(vip ? 'vip.status.member' : 'vip.status.free')}</AppText>
          <AppText variant="caption">
            {vip ? summary : t('vip.status.usesLeft', {left, total: FREE_USES_PER_MONTH})}
          </AppText>
        </View>
        <View style={[styles.disc, vip && styles.vipDisc]}>
          <Icon name="crown" color={vip ? colors.text : colors.secondary} />
        </View>
      </View>
      {!vip && (
        <View style={styles.meter}>
          {Array.from({length: FREE_USES_PER_MONTH}, (_, index) => (
            <View key={index} style={[styles.use, index < left && styles.unspent]} />
          ))}
        </View>
      )}
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: {...surface, gap: space.md, overflow: 'hidden', padding: space.lg},
  vipCard: {borderColor: colors.accentFill},
  head: {alignItems: 'center', flexDirection: 'row', gap: space.md},
  words: {flex: 1, gap: 2},
  disc: {
    alignItems: 'center',
    backgroundColor: colors.raised,
    borderRadius: radius.pill,
    height: 44,
    justifyContent: 'center',
    width: 44,
  },
  vipDisc: {backgroundColor: colors.accentFill},
  meter: {flexDirection: 'row', gap: space.xs},
  use: {backgroundColor: colors.border, borderRadius: radius.pill, flex: 1, height: 4},
  unspent: {backgroundColor: colors.accent},
});
