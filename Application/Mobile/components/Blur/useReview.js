import {DEFAULT_STRENGTH, DEFAULT_STYLE} from '@kerbsight/engine/media/maskDefaults.js';
import {boxAt} from '@kerbsight/engine/tracking/trackBoxes.js';
import {useCallback, useEffect, useReducer, useState} from 'react';
import {findMasks} from '../../tools/blur/findMasks';
import {reviewReducer, startReview} from '../../tools/blur/reviewState';
import {useServices} from '../../tools/ServicesContext';
import useJob from '../Common/useJob';

const DEFAULT_LOOK = {style: DEFAULT_STYLE, strength: DEFAULT_STRENGTH};

/** Has the engine follow each hand-drawn box that waits for it, one at a time. */
function useFollowing(source, tracks, dispatch) {
  const {detector} = useServices();
  const {run, cancel, ...job} = useJob();
  const track = tracks.find(({unfollowed}) => unfollowed);

  const follow = useCallback(async () => {
    const sec = track.bestSec;
    const request = {
      box: boxAt({samples: track.samples, fromSec: sec, toSec: sec}, sec),
      sec,
      fromSec: Math.min(sec, track.fromSec),
      toSec: Math.max(sec, track.toSec),
    };
    const samples = await run(options => detector.followBox(source.uri, request, options));
    if (samples) dispatch({type: 'followed', track, samples});
  }, [track, run, detector, source, dispatch]);

  useEffect(() => {
    if (!track) return undefined;
    // The wait lets a drag finish first.
    const timer = setTimeout(follow, 400);
    return () => {
      clearTimeout(timer);
      cancel();
    };
  }, [track, follow, cancel]);

  return track ? {...job, retry: follow} : null;
}

/** Everything that the user decides before an export: the tracks, the look and the trim. */
export default function useReview(source, foundTracks, find) {
  const services = useServices();
  const [{tracks, past}, dispatch] = useReducer(reviewReducer, foundTracks, startReview);
  const [look, setLook] = useState(DEFAULT_LOOK);
  const [trim, setTrim] = useState(source.range);
  const [mute, setMute] = useState(false);
  const [selectedId, select] = useState(null);
  const [drawing, setDrawing] = useState(false);
  const [unsearched, setUnsearched] = useState(
    ['plates', 'faces'].find(name => !find.includes(name)),
  );
  const search = useJob();

  async function findRest() {
    const more = await search.run(options => findMasks(services, source, [unsearched], options));
    if (!more) return undefined;
    dispatch({type: 'found', tracks: more});
    setUnsearched(undefined);
    return more;
  }

  return {
    tracks,
    dispatch,
    canUndo: past.length > 0,
    isEdited: past.length > 0 || look !== DEFAULT_LOOK || trim !== source.range,
    selected: tracks.find(({id}) => id === selectedId),
    select,
    drawing,
    setDrawing,
    look,
    setLook,
    trim,
    setTrim,
    mute,
    setMute,
    unsearched,
    search,
    findRest,
    following: useFollowing(source, tracks, dispatch),
  };
}
