import {StyleSheet, View} from 'react-native';
import {colors, radius, space, surface, target} from '../../constants/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/** One choice among a few. `options` are {value, label, icon?}; `label` names the group. */
export default function Pills({label, options, value, onChange, height = target.normal, style}) {
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, style]}>
      {options.map(option => {
        const chosen = option.value === value;
        const color = chosen ? colors.text : colors.secondary;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.pill, {minHeight: height}, chosen && styles.chosen]}>
            {option.icon && <Icon name={option.icon} size={13} color={color} />}
            <AppText variant="caption" color={color} style={styles.label}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {flexDirection: 'row', flexWrap: 'wrap', gap: space.sm},
  pill: {
    ...surface,
    alignItems: 'center',
    borderRadius: radius.pill,
    flexDirection: 'row',
    gap: 6,
    paddingHorizontal: space.lg,
  },
  chosen: {backgroundColor: colors.accentFill, borderColor: colors.accentFill},
  label: {fontWeight: '700'},
});
