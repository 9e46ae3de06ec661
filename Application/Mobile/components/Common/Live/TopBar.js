import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {radius, space, surface, target} from '../../../constants/theme';
import IconButton from '../IconButton';

// The buttons hide little of the road, yet take a driver's thumb.
const REACH = (target.driving - target.normal) / 2;

/**
 * The top of a camera screen: back, a pill with `children`, and the IconButton of any `action`.
 * `aside` moves the pill out of the middle.
 */
export default function TopBar({role, action, aside, children}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.bar}>
      <IconButton
        icon="chevron-left"
        label={t('common.back')}
        hitSlop={REACH}
        onPress={() => navigation.goBack()}
      />
      <View accessible role={role} style={[styles.pill, aside && styles.aside]}>
        {children}
      </View>
      {action ? <IconButton hitSlop={REACH} {...action} /> : <View style={styles.balance} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: space.sm,
    justifyContent: 'space-between',
    margin: -REACH,
    padding: REACH,
    pointerEvents: 'box-none',
  },
  pill: {
    ...surface,
    alignItems: 'center',
    borderRadius: radius.pill,
    flexDirection: 'row',
    flexShrink: 1,
    gap: space.sm,
    minHeight: target.normal,
    paddingHorizontal: space.lg,
  },
  aside: {marginRight: 'auto'},
  // Gives way before the pill does.
  balance: {flexShrink: 1000, width: target.normal},
});
