import dayjs from 'dayjs';
import {useTranslation} from 'react-i18next';
import {colors} from '../../constants/theme';
import {formatAge} from '../../tools/format';
import {recordedAt} from '../../tools/library/trips';
import {factsAt} from '../../tools/violations/evidenceText';
import {PORTAL} from '../../tools/violations/violationClips';
import {vehicleName} from '../ClipDetail/vehicleName';
import Row from '../Common/Row';
import Section from '../Common/Section';

const mark = isMet =>
  isMet
    ? {icon: 'circle-check', iconColor: colors.success}
    : {icon: 'triangle-exclamation', iconColor: colors.warning};

function ageName(at) {
  const days = dayjs().diff(at, 'day', true);
  if (days < PORTAL.strictestDays) return 'fresh';
  return days < PORTAL.longestDays ? 'ageing' : 'old';
}

function plateState({plateText, closeUp}) {
  if (!plateText) return 'noPlateText';
  return {plate: 'plateText', vehicle: 'plateUnseenText'}[closeUp?.role] ?? 'vehicleUnseenText';
}

/** How the chosen part stands against what portals commonly ask for. */
export default function Checklist({outline, subject}) {
  const {t} = useTranslation();
  const {parts, moment, plateText} = outline;
  const at = recordedAt(moment.part.recording, moment.sec);
  const {place} = factsAt(moment.part, moment.sec);
  const seconds = Math.round(10 * outline.lengthSec) / 10;
  const fits = seconds >= PORTAL.shortestSec && seconds <= PORTAL.longestSec;
  return (
    <Section title={t('evidence.check.title')}>
      {subject.kind && !outline.kind && (
        <Row
          {...mark(false)}
          title={t('evidence.check.eventCut')}
          subtitle={t('evidence.check.eventCutText')}
        />
      )}
      {at ? (
        <Row
          {...mark(ageName(at) === 'fresh')}
          title={t('evidence.check.age', {age: formatAge(at)})}
          subtitle={t(`evidence.check.${ageName(at)}`)}
        />
      ) : (
        <Row
          {...mark(false)}
          title={t('evidence.check.imported')}
          subtitle={t('evidence.check.importedText')}
        />
      )}
      {at && (
        <Row
          {...mark(place)}
          title={place ?? t('evidence.check.noPlace')}
          subtitle={t(place ? 'evidence.check.placeText' : 'evidence.check.noPlaceText')}
        />
      )}
      <Row
        {...mark(fits)}
        title={t(parts.length > 1 ? 'evidence.check.joined' : 'evidence.check.length', {
          seconds,
          segments: parts.length,
        })}
        subtitle={t('evidence.check.lengthText')}
      />
      <Row
        {...mark(plateState(outline) === 'plateText')}
        title={plateText ? vehicleName(plateText) : t('evidence.check.noPlate')}
        subtitle={t(`evidence.check.${plateState(outline)}`)}
      />
    </Section>
  );
}
