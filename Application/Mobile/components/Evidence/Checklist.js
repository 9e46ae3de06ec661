import dayjs from 'dayjs';
import {useTranslation} from 'react-i18next';
import {colors} from '../../constants/theme';
import {formatAge} from '../../tools/format';
import {PORTAL} from '../../tools/violations/violationClips';
import {vehicleName} from '../ClipDetail/vehicleName';
import Row from '../Common/Row';
import Section from '../Common/Section';

const mark = isMet =>
  isMet
    ? {icon: 'circle-check', iconColor: colors.success}
    : {icon: 'triangle-exclamation', iconColor: colors.warning};

function ageName(recordedAt) {
  const days = dayjs().diff(recordedAt, 'day', true);
  if (days < PORTAL.strictestDays) return 'fresh';
  return days < PORTAL.longestDays ? 'ageing' : 'old';
}

/** How the chosen part stands against what portals commonly ask for. */
export default function Checklist({range, recordedAt, place, plateText, segmentCount}) {
  const {t} = useTranslation();
  const seconds = Math.round(10 * (range.toSec - range.fromSec)) / 10;
  const fits = seconds >= PORTAL.shortestSec && seconds <= PORTAL.longestSec;
  return (
    <Section title={t('evidence.check.title')}>
      {recordedAt ? (
        <Row
          {...mark(ageName(recordedAt) === 'fresh')}
          title={t('evidence.check.age', {age: formatAge(recordedAt)})}
          subtitle={t(`evidence.check.${ageName(recordedAt)}`)}
        />
      ) : (
        <Row
          {...mark(false)}
          title={t('evidence.check.imported')}
          subtitle={t('evidence.check.importedText')}
        />
      )}
      {recordedAt && (
        <Row
          {...mark(place)}
          title={place ?? t('evidence.check.noPlace')}
          subtitle={t(place ? 'evidence.check.placeText' : 'evidence.check.noPlaceText')}
        />
      )}
      <Row
        {...mark(fits)}
        title={t(segmentCount > 1 ? 'evidence.check.joined' : 'evidence.check.length', {
          seconds,
          segments: segmentCount,
        })}
        subtitle={t('evidence.check.lengthText')}
      />
      <Row
        {...mark(plateText)}
        title={plateText ? vehicleName(plateText) : t('evidence.check.noPlate')}
        subtitle={t(plateText ? 'evidence.check.plateText' : 'evidence.check.noPlateText')}
      />
    </Section>
  );
}
