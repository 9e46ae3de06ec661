import {StyleSheet, Text} from 'react-native';
import {colors, textScale, type} from '../../constants/theme';
import {useTextLimit} from './textSize';

const QUIET = ['caption', 'kicker'];

/** All of the app's text. `variant` names a style of the theme; `numeric` keeps digits one width. */
export default function AppText({variant = 'body', color, numeric, centred, style, ...rest}) {
  const tint = color ?? (QUIET.includes(variant) ? colors.secondary : colors.text);
  const limit = Math.min(useTextLimit(), textScale.byVariant[variant] ?? textScale.most);
  return (
    <Text
      maxFontSizeMultiplier={limit}
      style={[
        type[variant],
        {color: tint},
        numeric && styles.numeric,
        centred && styles.centred,
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  numeric: {fontVariant: ['tabular-nums']},
  centred: {textAlign: 'center'},
});
