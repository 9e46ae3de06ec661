import FontAwesome from '@expo/vector-icons/FontAwesome6';
import {colors} from '../../constants/theme';

/** A decorative FontAwesome 6 glyph: the control around it carries the accessible name. */
export default function Icon({size = 18, color = colors.text, ...rest}) {
  return <FontAwesome aria-hidden solid size={size} color={color} {...rest} />;
}
