import {PLANS} from '@kerbsight/rules';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../tools/ServicesContext';
import AppText from './Common/AppText';
import Row from './Common/Row';
import Screen from './Common/Screen';
import Section from './Common/Section';
import Spinner from './Common/Spinner';
import StateView from './Common/StateView';
import useLeaveWhen from './Common/useLeaveWhen';
import LegalSection from './Me/LegalSection';
import Benefits from './Vip/Benefits';
import BuyButton from './Vip/BuyButton';
import MembershipCard from './Vip/MembershipCard';
import Periods from './Vip/Periods';
import PlanPicker from './Vip/PlanPicker';
import StoreBanner from './Vip/StoreBanner';
import useMembership from './Vip/useMembership';
import usePlans from './Vip/usePlans';
import useStoreActions from './Vip/useStoreActions';

const ACTION_ICONS = {restore: 'clock-rotate-left', manage: 'credit-card', legacy: 'receipt'};

export default function Vip({route}) {
  const {t} = useTranslation();
  const {billing} = useServices();
  const membership = useMembership();
  const {plans, failure: plansFailure} = usePlans();
  const store = useStoreActions();
  const [choice, setChoice] = useState(null);
  useLeaveWhen(route.params?.returnOnPurchase && membership.vip);

  const selling = !membership.lifetime;
  const offer = plans?.find(({plan}) => plan === (choice ?? membership.plan)) ?? plans?.[0];
  const canBuy = selling && offer && offer.plan !== membership.plan;
  // A purchase's notice goes once that plan is held, or another is chosen.
  const about = store.failure?.name;
  const outdated = PLANS.includes(about) && !(canBuy && about === offer.plan);
  const failure = outdated ? null : store.failure;

  return (
    <Screen
      kicker={t('vip.kicker')}
      title={t('vip.title')}
      footer={
        (failure || canBuy) && (
          <>
            {failure && <StoreBanner failure={failure} />}
            {canBuy && (
              <BuyButton offer={offer} changing={membership.plan !== null} store={store} />
            )}
          </>
        )
      }>
      <MembershipCard membership={membership}>
        <Benefits />
      </MembershipCard>
      {membership.vip && <Periods membership={membership} />}
      {selling && plans && (
        <>
          <PlanPicker
            plans={plans}
            chosen={offer.plan}
            current={membership.plan}
            onChoose={setChoice}
          />
          <AppText variant="caption">{t(`vip.renewalTerms.${billing.store}`)}</AppText>
        </>
      )}
      {selling && !plans && plansFailure && <StoreBanner failure={plansFailure} />}
      {selling && !plans && !plansFailure && <StateView loading text={t('vip.loadingPlans')} />}
      {!membership.vip && <Periods membership={membership} />}
      <Section>
        {Object.entries(ACTION_ICONS).map(([action, icon]) => (
          <Row
            key={action}
            icon={icon}
            title={t(`vip.actions.${action}`)}
            subtitle={t(`vip.actionHints.${action}`)}
            disabled={Boolean(store.busy)}
            onPress={store[action]}>
            {store.busy === action && <Spinner />}
          </Row>
        ))}
      </Section>
      <LegalSection />
    </Screen>
  );
}
