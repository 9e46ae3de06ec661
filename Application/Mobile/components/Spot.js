import {useTranslation} from 'react-i18next';
import {colors} from '../constants/theme';
import {describeApiError} from '../tools/api';
import {navigateTo} from '../tools/parking/navigateTo';
import {useServices} from '../tools/ServicesContext';
import Button from './Common/Button';
import Row from './Common/Row';
import Screen from './Common/Screen';
import Section from './Common/Section';
import StateView from './Common/StateView';
import useSignInGate from './Common/useSignInGate';
import Gallery from './Spot/Gallery';
import SpotFacts from './Spot/SpotFacts';
import useSpot from './Spot/useSpot';

function NoSpot({loading, error, refresh}) {
  const {t} = useTranslation();
  if (loading) return <StateView loading />;
  return error ? (
    <StateView
      icon="wifi"
      tone="warning"
      title={t('parking.spotFailed')}
      text={describeApiError(error)}
      action={{title: t('common.retry'), onPress: refresh}}
    />
  ) : (
    <StateView icon="eye-slash" title={t('parking.gone')} text={t('parking.goneText')} />
  );
}

export default function Spot({navigation, route}) {
  const {t} = useTranslation();
  const services = useServices();
  const gate = useSignInGate();
  const {spot, cached, ...sync} = useSpot(route.params.spotId);
  const header = {kicker: t('parking.title'), title: t('parking.spot')};

  async function open(screen) {
    if (await gate({reason: t('parking.signInToReport')})) navigation.navigate(screen, {spot});
  }

  if (!spot) {
    return (
      <Screen {...header}>
        <NoSpot {...sync} />
      </Screen>
    );
  }
  return (
    <Screen
      {...header}
      footer={
        <Button
          icon="diamond-turn-right"
          title={t('parking.navigate')}
          onPress={() => navigateTo(services, spot)}
        />
      }>
      <Gallery ids={spot.photoIds} />
      <SpotFacts spot={spot} cached={cached} />
      <Section>
        <Row
          icon="pen"
          title={t('parking.correction.title')}
          onPress={() => open('SpotCorrection')}
        />
        <Row
          icon="flag"
          iconColor={colors.danger}
          title={t('parking.report.title')}
          onPress={() => open('SpotReport')}
        />
      </Section>
    </Screen>
  );
}
