import {clamp} from '@kerbsight/engine/geometry.js';
import {useState} from 'react';
import {clips} from '../../tools/libraryStore';
import usePlayback from '../Common/Player/usePlayback';

/** A range of a recording's reel being trimmed, and a player for the part in `recording` itself. */
export default function useTrim(recording, {preset, limits}) {
  const [range, setRange] = useState(preset);
  const lengthSec = clips.get(recording.id).endSec;
  const [fromSec, toSec] = [range.fromSec, range.toSec].map(sec => clamp(sec, 0, lengthSec));
  const playback = usePlayback(recording.fileUri, {fromSec, toSec, lengthSec});
  return {recording, lengthSec, range, setRange, limits, playback};
}
