import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {colors, radius} from '../constants/theme';
import {describeJobError} from '../tools/describeJobError';
import {useServices} from '../tools/ServicesContext';
import Button from './Common/Button';
import Row from './Common/Row';
import Screen from './Common/Screen';
import Section from './Common/Section';
import Spinner from './Common/Spinner';
import StateView from './Common/StateView';
import useDeviceCheck from './DeviceCheck/useDeviceCheck';

const GRADES = {
  pass: {icon: 'circle-check', iconColor: colors.success},
  limited: {icon: 'triangle-exclamation', iconColor: colors.warning},
  fail: {icon: 'circle-xmark', iconColor: colors.danger},
};

function Outcome({check, findings, error, children}) {
  const {t} = useTranslation();
  const explain = () =>
    error.code === 'refused'
      ? t('settings.check.refused')
      : t(`settings.check.failures.${check}`, describeJobError(error));
  return (
    <Section title={t(`settings.check.parts.${check}`)}>
      {findings?.map(({name, grade, value}) => (
        <Row
          key={name}
          {...GRADES[grade]}
          title={t(`settings.check.findings.${name}`)}
          value={value ?? t(grade === 'pass' ? 'settings.check.yes' : 'settings.check.no')}
        />
      ))}
      {error && <Row {...GRADES.fail} title={t('settings.check.failed')} subtitle={explain()} />}
      {!findings && !error && (
        <Row title={t('settings.check.trying')}>
          {children}
          <Spinner />
        </Row>
      )}
    </Section>
  );
}

export default function DeviceCheck() {
  const {t} = useTranslation();
  const {camera} = useServices();
  const {outcomes, running, cameraProps, start} = useDeviceCheck();
  const started = Object.keys(outcomes).length > 0;
  return (
    <Screen
      kicker={t('settings.title')}
      title={t('settings.check.title')}
      footer={
        <Button
          title={t(started && !running ? 'settings.check.again' : 'settings.check.start')}
          busy={running}
          onPress={start}
        />
      }>
      {!started && (
        <StateView
          icon="stethoscope"
          title={t('settings.check.introTitle')}
          text={t('settings.check.intro')}
        />
      )}
      {Object.entries(outcomes).map(([check, outcome]) => (
        <Outcome key={check} check={check} {...outcome}>
          {cameraProps && (
            <camera.View mode="picture" small style={styles.camera} {...cameraProps} />
          )}
        </Outcome>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  camera: {borderRadius: radius.sm, height: 54, overflow: 'hidden', width: 96},
});
