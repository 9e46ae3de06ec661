import {useTranslation} from 'react-i18next';
import {useSession} from '../tools/sessionStore';
import Banner from './Common/Banner';
import Button from './Common/Button';
import Row from './Common/Row';
import Screen from './Common/Screen';
import Section from './Common/Section';
import Touchable from './Common/Touchable';
import Identity from './Me/Identity';
import LegalSection from './Me/LegalSection';
import SubmissionsRow from './Me/SubmissionsRow';
import MembershipCard from './Vip/MembershipCard';
import useMembership from './Vip/useMembership';

export default function Me({navigation}) {
  const {t} = useTranslation();
  const user = useSession(session => session.user);
  const membership = useMembership();
  const open = route => () => navigation.navigate(route);
  return (
    <Screen tab kicker={t('common.appName')} title={t('common.tabs.Me')}>
      <Identity user={user} onPress={open(user ? 'Profile' : 'SignIn')} />
      {!user && <Button title={t('account.signIn.title')} onPress={open('SignIn')} />}
      {user?.banned && (
        <Banner tone="warning" title={t('account.ban.title')} text={t('account.ban.text')} />
      )}
      <Touchable onPress={open('Vip')}>
        <MembershipCard membership={membership} />
      </Touchable>
      <Section>
        <Row icon="crown" title={t('vip.title')} onPress={open('Vip')} />
        <SubmissionsRow />
        <Row icon="gear" title={t('settings.title')} onPress={open('Settings')} />
      </Section>
      <LegalSection />
    </Screen>
  );
}
