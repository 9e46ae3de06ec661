import {Image} from 'expo-image';
import {StyleSheet, View} from 'react-native';
import {colors, radius, tones} from '../../constants/theme';
import AppText from '../Common/AppText';
import Icon from '../Common/Icon';

/** The user's picture over their initial, which shows while it loads or if its link has died. */
export default function Avatar({user, size}) {
  const [initial] = user?.displayName.trim() ?? '';
  const {color, ground} = user ? tones.accent : tones.neutral;
  return (
    <View aria-hidden style={[styles.avatar, {backgroundColor: ground, height: size, width: size}]}>
      {initial ? (
        <AppText
          variant="title"
          color={color}
          allowFontScaling={false}
          style={{fontSize: size * 0.4}}>
          {initial.toUpperCase()}
        </AppText>
      ) : (
        <Icon name="user" size={size * 0.38} color={color} />
      )}
      {user?.avatarUrl ? (
        <Image
          source={{uri: user.avatarUrl}}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    borderColor: colors.border,
    borderRadius: radius.pill,
    borderWidth: 2,
    justifyContent: 'center',
    overflow: 'hidden',
  },
});
