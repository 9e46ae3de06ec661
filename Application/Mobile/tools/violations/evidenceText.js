// The words that go on the pictures and into the summary. What is not known is left out or said so.
import {displayPlate} from '@kerbsight/engine/detection/plateGrammar.js';
import dayjs from 'dayjs';
import {t} from 'i18next';
import {formatDuration} from '../format';
import {fixAt} from '../library/speedTrack';
import {recordedAt} from '../library/trips';

const timeText = at => dayjs(at).format('YYYY-MM-DD HH:mm:ss [UTC]Z');

const degrees = (value, [positive, negative]) =>
  `${Math.abs(value).toFixed(5)}°${value < 0 ? negative : positive}`;

/** The `time`, `speed` and `place` at a second of a part, as text; each is null if unknown. */
export function factsAt({recording, speedTrack}, sec) {
  const at = recordedAt(recording, sec);
  const fix = at && fixAt(speedTrack, sec);
  return {
    time: at && timeText(at),
    speed: Number.isFinite(fix?.kmh) ? `${Math.round(fix.kmh)} km/h` : null,
    place: Number.isFinite(fix?.lat) ? `${degrees(fix.lat, 'NS')} ${degrees(fix.lng, 'EW')}` : null,
  };
}

export function captionLines(part, sec) {
  const {time, speed, place} = factsAt(part, sec);
  if (!time) return [t('evidence.caption.imported', {position: formatDuration(sec)})];
  const motion = [place, t('evidence.caption.speed', {speed: speed ?? '–'})].join('  ');
  return [time, place ? motion : t('evidence.caption.noFix')];
}

/** A caption for the start of a part and for each tick of the clock in it. */
export function captionsOf(part) {
  const phaseSec = (recordedAt(part.recording)?.getMilliseconds() ?? 0) / 1000;
  const first = Math.floor(part.fromSec + phaseSec);
  return Array.from({length: Math.ceil(part.toSec + phaseSec) - first}, (_, index) => {
    const tickSec = first + index - phaseSec;
    return {fromSec: Math.max(part.fromSec, tickSec), lines: captionLines(part, tickSec + 0.01)};
  });
}

function joinNotes(parts) {
  return parts.slice(1).map((part, index) => {
    const before = parts[index];
    const gapMs = recordedAt(part.recording) - recordedAt(before.recording, before.toSec);
    return t('evidence.summary.joined', {
      time: dayjs(recordedAt(part.recording)).format('HH:mm:ss'),
      gap: (Math.max(0, gapMs) / 1000).toFixed(1),
    });
  });
}

/** The text to paste into a report, from an `outlineOf` and its files. */
export function summaryOf({parts, lengthSec, moment, plateText, kind}, files) {
  const {time, speed, place} = factsAt(moment.part, moment.sec);
  const unknown = t(time ? 'evidence.summary.noFix' : 'evidence.summary.imported');
  const line = (name, value) => value && t(`evidence.summary.${name}`, {value});
  const facts = [
    line('plate', plateText ? displayPlate(plateText) : t('evidence.summary.unread')),
    kind && line('observed', t(`clip.kind.${kind}`)),
    line('time', time ?? unknown),
    line('place', place ? `${place} (WGS-84)` : unknown),
    line('speed', speed),
    line('length', lengthSec.toFixed(1)),
    ...joinNotes(parts),
  ];
  return [
    facts.filter(Boolean).join('\n'),
    files.map(file => t('evidence.summary.file', file)).join('\n'),
    t('evidence.summary.method'),
  ].join('\n\n');
}
