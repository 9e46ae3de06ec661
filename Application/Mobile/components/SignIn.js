import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {colors, space} from '../constants/theme';
import {signIn} from '../tools/account/accountActions';
import {describeApiError} from '../tools/api';
import {useServices} from '../tools/ServicesContext';
import {useSession} from '../tools/sessionStore';
import AppText from './Common/AppText';
import Banner from './Common/Banner';
import LegalLinks from './Common/LegalLinks';
import Logo from './Common/Logo';
import Row from './Common/Row';
import Screen from './Common/Screen';
import Section from './Common/Section';
import useAction from './Common/useAction';
import useLeaveWhen from './Common/useLeaveWhen';
import ProviderButton from './SignIn/ProviderButton';
import useProviders from './SignIn/useProviders';

const GAINS = {share: 'square-parking', earn: 'gift', correct: 'flag'};

export default function SignIn({route}) {
  const {t} = useTranslation();
  const services = useServices();
  const providers = useProviders();
  const {busy, failure, run} = useAction();
  useLeaveWhen(useSession(({user}) => user !== null));

  return (
    <Screen
      kicker={t('account.kicker')}
      title={t('account.signIn.title')}
      footer={
        <>
          {failure && (
            <Banner
              tone="danger"
              text={describeApiError(failure.error)}
              action={{title: t('common.retry'), onPress: failure.retry}}
            />
          )}
          {providers.map(provider => (
            <ProviderButton
              key={provider}
              provider={provider}
              busy={busy === provider}
              disabled={Boolean(busy) && busy !== provider}
              onPress={() => run(provider, () => signIn(services, provider))}
            />
          ))}
          <AppText variant="caption" centred>
            {t('account.signIn.consent')}
          </AppText>
          <LegalLinks />
        </>
      }>
      <View style={styles.mark}>
        <Logo size={64} />
        <AppText color={colors.secondary} centred>
          {route.params?.reason ?? t('account.signIn.optional')}
        </AppText>
      </View>
      <Section>
        {Object.entries(GAINS).map(([gain, icon]) => (
          <Row key={gain} icon={icon} title={t(`account.signIn.${gain}`)} />
        ))}
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  mark: {alignItems: 'center', flexGrow: 1, gap: space.md, justifyContent: 'center'},
});
