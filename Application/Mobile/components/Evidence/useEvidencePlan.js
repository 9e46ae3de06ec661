import {listVehicles} from '@kerbsight/engine/violations/vehicles.js';
import {useEffect, useState} from 'react';
import {loadPlateScan} from '../../tools/plateScans';
import {useServices} from '../../tools/ServicesContext';
import {outlineOf} from '../../tools/violations/evidenceOutline';
import {ownsTrack} from '../../tools/violations/recognition';
import {boundsOf, loadTracksOf, reelOf} from '../../tools/violations/reel';
import {PORTAL, trimAround} from '../../tools/violations/violationClips';
import useTrim from '../ClipDetail/useTrim';

function firstTrim(clip, subject, reel) {
  if (!clip.isViolation) return trimAround(subject, boundsOf(reel));
  const preset = {fromSec: clip.startSec, toSec: clip.endSec};
  return {...trimAround(preset, boundsOf(reel)), preset};
}

/** The stored `{scan, vehicles, reel}` behind a report, or null until they are read. */
function useDetails({id, plateCount}, segments) {
  const services = useServices();
  const [details, setDetails] = useState(null);
  useEffect(() => {
    Promise.all([loadPlateScan(services, id), loadTracksOf(services, segments)]).then(
      ([scan, reel]) => setDetails({scan, reel, vehicles: scan ? listVehicles(scan) : []}),
    );
  }, [services, id, segments, plateCount]);
  return details;
}

/** The user's choices before the files are made, and the `outline` that follows from them. */
export default function useEvidencePlan(clip, recording, event) {
  const [reel] = useState(() => reelOf(recording));
  const trim = useTrim(recording, firstTrim(clip, event, reel));
  const [megabytes, setMegabytes] = useState(PORTAL.megabytes);
  const [trackId, pickVehicle] = useState(event.trackId);
  const details = useDetails(recording, reel);

  const {range} = trim;
  const vehicles = details?.vehicles ?? [];
  const vehicle = vehicles.find(each => ownsTrack(each, trackId));
  const subject = {...event, plateText: vehicle?.text ?? event.plateText};
  const isInRange = ({fromSec, toSec}) => fromSec < range.toSec && toSec > range.fromSec;
  const isChoice = each => !event.trackId && (each === vehicle || each.plates.some(isInRange));

  return {
    trim,
    megabytes,
    setMegabytes,
    subject,
    vehicle,
    vehicleChoices: vehicles.filter(isChoice),
    pickVehicle,
    outline: details && outlineOf({...details, range, subject, vehicle}),
  };
}
