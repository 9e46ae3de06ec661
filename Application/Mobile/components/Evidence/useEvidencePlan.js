import {listVehicles} from '@kerbsight/engine/violations/vehicles.js';
import {useEffect, useMemo, useState} from 'react';
import {loadSpeedTrack} from '../../tools/library/speedTrack';
import {recordedAt} from '../../tools/library/trips';
import {loadPlateScan} from '../../tools/plateScans';
import {useServices} from '../../tools/ServicesContext';
import {factsAt} from '../../tools/violations/evidenceText';
import {boundsOf, partsOf, reelOf} from '../../tools/violations/reel';
import {PORTAL, trimAround} from '../../tools/violations/violationClips';
import useTrim from '../ClipDetail/useTrim';

function firstTrim(clip, subject, reel) {
  if (!clip.isViolation) return trimAround(subject, boundsOf(reel));
  const preset = {fromSec: clip.startSec, toSec: clip.endSec};
  return {...trimAround(preset, boundsOf(reel)), preset};
}

/** The user's choices before the files are made, and what follows from them. */
export default function useEvidencePlan(clip, recording, event) {
  const services = useServices();
  const [reel] = useState(() => reelOf(recording));
  const trim = useTrim(recording, firstTrim(clip, event, reel));
  const [megabytes, setMegabytes] = useState(PORTAL.megabytes);
  const [pickedId, pickPlate] = useState();
  const [[scan, speedTrack], setDetails] = useState([null, []]);
  useEffect(() => {
    Promise.all([
      loadPlateScan(services, recording.id),
      loadSpeedTrack(services, recording.id),
    ]).then(setDetails);
  }, [services, recording.id, recording.plateCount]);

  const {range} = trim;
  const vehicles = useMemo(() => (scan && !event.trackId ? listVehicles(scan) : []), [scan, event]);
  const plateChoices = vehicles.filter(({plates}) =>
    plates.some(({fromSec, toSec}) => fromSec < range.toSec && toSec > range.fromSec),
  );
  const picked = plateChoices.find(({id}) => id === pickedId);
  const subject = picked ? {...event, trackId: picked.id, plateText: picked.text} : event;

  return {
    trim,
    megabytes,
    setMegabytes,
    plateChoices,
    pickPlate,
    request: {recordingId: recording.id, subject, range, maxBytes: megabytes * 1e6},
    checks: {
      range,
      recordedAt: recordedAt(recording, subject.sec),
      place: factsAt({recording, speedTrack}, subject.sec).place,
      plateText: subject.plateText,
      segmentCount: partsOf(reel, range).length,
    },
  };
}
