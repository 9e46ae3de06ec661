import {useTranslation} from 'react-i18next';
import {colors} from '../constants/theme';
import {confirm} from '../tools/dialogStore';
import {notify} from '../tools/notify';
import {useServices} from '../tools/ServicesContext';
import {closeSession} from '../tools/sessionStore';
import IconButton from './Common/IconButton';
import Row from './Common/Row';
import Screen from './Common/Screen';
import Section from './Common/Section';
import useAccountHolder from './Me/useAccountHolder';

export default function ManageAccount({navigation}) {
  const {t} = useTranslation();
  const services = useServices();
  const user = useAccountHolder();

  async function copyId() {
    await services.sharing.copyText(user.id);
    notify(t('account.manage.copied'));
  }

  async function signOut() {
    const sure = await confirm({
      title: t('account.manage.signOutTitle'),
      text: t('account.manage.signOutText'),
      confirmTitle: t('account.manage.signOut'),
    });
    if (!sure) return;
    await closeSession(services);
    notify(t('account.manage.signedOut'));
  }

  return (
    <Screen kicker={t('account.profile.title')} title={t('account.manage.title')}>
      <Section note={t('account.manage.idNote')}>
        <Row title={t('account.manage.provider')} value={t(`account.providers.${user.provider}`)} />
        <Row title={t('account.manage.id')} subtitle={user.id}>
          <IconButton icon="copy" label={t('account.manage.copyId')} onPress={copyId} />
        </Row>
      </Section>
      <Section>
        <Row icon="right-from-bracket" title={t('account.manage.signOut')} onPress={signOut} />
        <Row
          icon="user-xmark"
          color={colors.danger}
          title={t('account.delete.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Section>
    </Screen>
  );
}
