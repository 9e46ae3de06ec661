import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {colors, space} from '../../constants/theme';
import AppText from '../Common/AppText';
import Icon from '../Common/Icon';
import Touchable from '../Common/Touchable';
import Avatar from './Avatar';

/** The avatar and name at the top of Me, which open the profile centre. */
export default function Identity({user, onPress}) {
  const {t} = useTranslation();
  const name = user ? user.displayName || t('account.driver') : t('account.me.signedOut');
  const hint = t(user ? 'account.profile.title' : 'account.me.signInHint');
  return (
    <Touchable aria-label={`${name}, ${hint}`} style={styles.identity} onPress={onPress}>
      <Avatar user={user} size={64} />
      <View style={styles.words}>
        <AppText variant="heading" numberOfLines={2}>
          {name}
        </AppText>
        <AppText variant="caption">{hint}</AppText>
      </View>
      <Icon name="chevron-right" size={12} color={colors.secondary} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  identity: {alignItems: 'center', flexDirection: 'row', gap: space.md, paddingRight: space.lg},
  words: {flex: 1, gap: 2},
});
