import {StyleSheet, View} from 'react-native';
import {colors, radius, space, tones} from '../../constants/theme';
import AppText from './AppText';
import Button from './Button';
import Icon from './Icon';
import {useLargeText} from './textSize';

const ICONS = {
  neutral: 'circle-info',
  accent: 'circle-info',
  danger: 'circle-exclamation',
  warning: 'triangle-exclamation',
  success: 'circle-check',
};

/** A notice that stays on the screen. `action` is a Button's props. */
export default function Banner({tone = 'neutral', icon = ICONS[tone], title, text, action, style}) {
  const {color, ground} = tones[tone];
  const stacked = useLargeText();
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.banner, {backgroundColor: ground}, style]}>
      <Icon name={icon} size={16} color={color} />
      <View style={styles.words}>
        {title && (
          <AppText variant="label" color={tone === 'neutral' ? colors.text : color}>
            {title}
          </AppText>
        )}
        {text && (
          <AppText variant="caption" color={tone === 'neutral' ? color : colors.text}>
            {text}
          </AppText>
        )}
        {action && stacked && <Button variant="plain" style={styles.actionBelow} {...action} />}
      </View>
      {action && !stacked && <Button variant="plain" style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    alignItems: 'center',
    borderRadius: radius.md,
    flexDirection: 'row',
    gap: space.md,
    padding: space.md,
  },
  words: {flex: 1, gap: 2},
  action: {marginVertical: -space.sm, maxWidth: '40%'},
  actionBelow: {alignSelf: 'flex-start', paddingHorizontal: 0},
});
