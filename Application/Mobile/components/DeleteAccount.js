import {useTranslation} from 'react-i18next';
import {colors} from '../constants/theme';
import {deleteAccount} from '../tools/account/accountActions';
import {manageSubscription} from '../tools/account/subscriptions';
import {confirm} from '../tools/dialogStore';
import {notify} from '../tools/notify';
import {useServices} from '../tools/ServicesContext';
import Banner from './Common/Banner';
import Button from './Common/Button';
import Row from './Common/Row';
import Screen from './Common/Screen';
import Section from './Common/Section';
import useAction from './Common/useAction';
import useAccountHolder from './Me/useAccountHolder';
import StoreBanner from './Vip/StoreBanner';

const REMOVED = {removedProfile: 'user', removedSpots: 'square-parking', removedRewards: 'gift'};
const KEPT = {keptMedia: 'film', keptPurchases: 'crown'};

export default function DeleteAccount() {
  const {t} = useTranslation();
  const services = useServices();
  const {banned} = useAccountHolder();
  const {busy, failure, run} = useAction();

  async function confirmAndDelete() {
    const sure = await confirm({
      danger: true,
      title: t('account.delete.confirmTitle'),
      text: t('account.delete.confirmText'),
      confirmTitle: t('account.delete.confirm'),
      cancelTitle: t('account.delete.keep'),
    });
    if (!sure) return;
    run('delete', async () => {
      if (await deleteAccount(services)) notify(t('account.delete.done'));
      else notify(t('account.delete.signInFirst'), 'danger');
    });
  }

  const rows = (icons, color) =>
    Object.entries(icons).map(([item, icon]) => (
      <Row key={item} icon={icon} iconColor={color} title={t(`account.delete.${item}`)} />
    ));

  return (
    <Screen
      kicker={t('account.delete.step')}
      title={t('account.delete.title')}
      footer={
        <>
          {failure && <StoreBanner failure={failure} />}
          <Button
            variant="danger"
            title={t('account.delete.continue')}
            busy={busy === 'delete'}
            onPress={confirmAndDelete}
          />
        </>
      }>
      <Banner
        tone="warning"
        title={t('account.delete.subscriptionTitle')}
        text={t('account.delete.subscriptionText')}
        action={{
          title: t('account.delete.manage'),
          onPress: () => run('manage', () => manageSubscription(services)),
        }}
      />
      <Section
        title={t('account.delete.removed')}
        note={banned ? t('account.delete.banNote') : undefined}>
        {rows(REMOVED, colors.danger)}
      </Section>
      <Section title={t('account.delete.kept')}>{rows(KEPT, colors.success)}</Section>
    </Screen>
  );
}
