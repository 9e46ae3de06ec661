import {t} from 'i18next';
import {formatDate, formatDateTime, formatDuration, formatTime} from '../format';
import {recordedAt} from './trips';

/** A clip in words. An import goes by its file's name, as nothing says when it was filmed. */
export function describeClip(clip, recording) {
  const at = recordedAt(recording, clip.startSec);
  return {
    title: at ? formatTime(at) : recording.name,
    subtitle: at ? formatDate(at) : t('videos.importedOn', {date: formatDate(recording.startedAt)}),
    name: at ? formatDateTime(at) : recording.name,
    duration: formatDuration(Math.round(clip.endSec - clip.startSec)),
  };
}
