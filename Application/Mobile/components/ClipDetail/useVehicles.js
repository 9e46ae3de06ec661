import {listVehicles} from '@kerbsight/engine/violations/vehicles.js';
import {useMemo, useState} from 'react';
import {results} from '../../tools/libraryStore';
import {useServices} from '../../tools/ServicesContext';
import {bestView} from '../../tools/violations/closeUp';
import {correctPlate} from '../../tools/violations/plateEdits';
import {ownsTrack, resultsOf} from '../../tools/violations/recognition';

/** The clip's vehicles and results, and the vehicle that the user has chosen. */
export default function useVehicles(clip, {scan, setScan}) {
  const services = useServices();
  const [trackId, choose] = useState(clip.trackId);
  const stored = results.use(table => table.byId);
  const {startSec, endSec, recordingId} = clip;

  const all = useMemo(() => {
    const range = {fromSec: startSec, toSec: endSec};
    return (scan ? listVehicles(scan, range) : []).map(vehicle =>
      vehicle.text ? {...vehicle, view: bestView(scan, vehicle, range)} : vehicle,
    );
  }, [scan, startSec, endSec]);
  const clipResults = useMemo(() => resultsOf(clip, Object.values(stored)), [clip, stored]);
  const chosen = all.find(vehicle => ownsTrack(vehicle, trackId));

  return {
    all,
    chosen,
    choose,
    results: clipResults,
    chosenResults: clipResults.filter(result => chosen && ownsTrack(chosen, result.trackId)),
    async correct(text) {
      setScan(await correctPlate(services, {recordingId, scan, trackId}, text));
      if (!text) choose(undefined);
    },
  };
}
