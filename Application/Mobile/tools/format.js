import dayjs from 'dayjs';
import localizedFormat from 'dayjs/plugin/localizedFormat';
import relativeTime from 'dayjs/plugin/relativeTime';

dayjs.extend(localizedFormat);
dayjs.extend(relativeTime);

const twoDigits = value => String(value).padStart(2, '0');

/** 65 gives "1:05" and 3665 gives "1:01:05". */
export function formatDuration(seconds) {
  const whole = Math.max(0, Math.floor(seconds));
  const [hours, minutes] = [Math.floor(whole / 3600), Math.floor(whole / 60) % 60];
  return `${hours ? `${hours}:${twoDigits(minutes)}` : minutes}:${twoDigits(whole % 60)}`;
}

/** A moment in a video, to a tenth of a second: "1:05.3". */
export function formatMoment(seconds) {
  const tenths = Math.round(Math.max(0, seconds) * 10);
  return `${formatDuration(tenths / 10)}.${tenths % 10}`;
}

export function formatBytes(bytes) {
  if (bytes >= 999.5e6) return `${(bytes / 1e9).toFixed(1)} GB`;
  if (bytes >= 999.5e3) return `${(bytes / 1e6).toFixed(bytes < 1e7 ? 1 : 0)} MB`;
  return `${Math.round(bytes / 1e3)} kB`;
}

export const formatDate = date => dayjs(date).format('ll');
export const formatTime = date => dayjs(date).format('LT');
export const formatDateTime = date => dayjs(date).format('lll');
export const formatAge = date => dayjs(date).fromNow();
