import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Badge from '../Common/Badge';
import Row from '../Common/Row';
import Section from '../Common/Section';
import {CompactText} from '../Common/textSize';

const TONES = {active: 'success', queued: 'accent', ended: 'neutral'};

/** Each subscription, reward and legacy purchase with its dates. */
export default function Periods({membership: {periods, rewardMonths}}) {
  const {t} = useTranslation();
  if (periods.length === 0) return null;
  return (
    <Section title={t('vip.periods')} note={rewardMonths > 0 ? t('vip.rewardNote') : undefined}>
      {periods.map(({id, title, dates, phase}) => (
        <Row key={id} title={title} subtitle={dates}>
          <CompactText>
            <Badge tone={TONES[phase]} label={t(`vip.phases.${phase}`)} style={styles.phase} />
          </CompactText>
        </Row>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  phase: {alignSelf: 'center'},
});
