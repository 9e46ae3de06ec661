import {StyleSheet, View} from 'react-native';
import {colors, space} from '../../constants/theme';
import AppText from './AppText';
import Icon from './Icon';
import {useLargeText} from './textSize';
import Touchable from './Touchable';

/** One line of a Section. It opens something when given `onPress`; `children` sit at its end. */
export default function Row({
  icon,
  iconColor,
  title,
  subtitle,
  value,
  color,
  onPress,
  children,
  ...rest
}) {
  const Frame = onPress ? Touchable : View;
  const stacked = useLargeText();
  const valueText = value ? (
    <AppText variant="caption" numeric style={!stacked && styles.value}>
      {value}
    </AppText>
  ) : null;
  return (
    <Frame style={styles.row} onPress={onPress} {...rest}>
      {icon && (
        <Icon
          name={icon}
          size={16}
          color={iconColor ?? color ?? colors.accent}
          style={styles.icon}
        />
      )}
      <View style={styles.words}>
        <AppText variant="label" color={color}>
          {title}
        </AppText>
        {subtitle ? <AppText variant="caption">{subtitle}</AppText> : null}
        {stacked && valueText}
      </View>
      {!stacked && valueText}
      {children}
      {onPress && <Icon name="chevron-right" size={12} color={colors.secondary} />}
    </Frame>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: space.md,
    minHeight: 54,
    paddingVertical: space.md,
  },
  icon: {textAlign: 'center', width: 22},
  words: {flex: 1, gap: 2},
  value: {maxWidth: '45%', textAlign: 'right'},
});
