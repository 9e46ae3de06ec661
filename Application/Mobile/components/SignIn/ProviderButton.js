import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {colors, radius, space, target} from '../../constants/theme';
import AppText from '../Common/AppText';
import Icon from '../Common/Icon';
import Spinner from '../Common/Spinner';
import Touchable from '../Common/Touchable';

// Apple requires its button in black on white where the ground is dark.
const LOOKS = {
  apple: {icon: 'apple', mark: colors.black, color: colors.black},
  wechat: {icon: 'weixin', mark: colors.success, color: colors.text},
};

export default function ProviderButton({provider, busy, ...rest}) {
  const {t} = useTranslation();
  const {icon, mark, color} = LOOKS[provider];
  const title = t(`account.signIn.${provider}`);
  return (
    <Touchable aria-label={title} busy={busy} style={[styles.button, styles[provider]]} {...rest}>
      {busy ? <Spinner color={color} /> : <Icon brand name={icon} size={20} color={mark} />}
      <AppText variant="heading" color={color} centred style={styles.title}>
        {title}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: radius.md,
    flexDirection: 'row',
    gap: space.sm,
    justifyContent: 'center',
    minHeight: target.normal + 6,
    paddingHorizontal: space.lg,
  },
  title: {flexShrink: 1, fontWeight: '600'},
  apple: {backgroundColor: colors.text},
  wechat: {backgroundColor: colors.raised, borderColor: colors.border, borderWidth: 1},
});
