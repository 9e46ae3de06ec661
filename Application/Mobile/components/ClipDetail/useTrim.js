import {clamp} from '@kerbsight/engine/geometry.js';
import {useState} from 'react';
import {clips} from '../../tools/libraryStore';
import usePlayback from '../Common/Player/usePlayback';

/** A range being trimmed, and a player for the part of it that lies in `recording`. */
export default function useTrim(recording, {preset, limits}) {
  const [range, setRange] = useState(preset);
  const playable = sec => clamp(sec, 0, clips.get(recording.id).endSec);
  const shown = {fromSec: playable(range.fromSec), toSec: playable(range.toSec)};
  const playback = usePlayback(recording.fileUri, shown);
  function change(next, movedSec) {
    setRange(next);
    playback.pause();
    playback.seek(playable(movedSec));
  }
  return {range, limits, shown, playback, change};
}
