import {AccessibilityInfo} from 'react-native';
import {showMessage} from 'react-native-flash-message';
import {tones} from '../constants/theme';

/** A passing notice at the top of the screen. `tone` names one of the theme's tones. */
export function notify(message, tone = 'success') {
  const {color, ground} = tones[tone];
  showMessage({
    message,
    color,
    backgroundColor: ground,
    duration: tone === 'success' ? 2500 : 5000,
  });
  AccessibilityInfo.announceForAccessibility(message);
}
