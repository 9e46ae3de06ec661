import {randomUUID} from 'expo-crypto';
import {
  extensionOf,
  fileSegment,
  inTurn,
  lastMoment,
  listCameraVideos,
  nameOf,
  openSegments,
  videoUri,
} from '../library/filing';
import {saveSpeedTrack} from '../library/speedTrack';
import {endOf, startOf} from '../library/trips';
import {recordings} from '../libraryStore';

export const MOMENT_SEC = 30;
// The margin covers the camera's delay in starting, and lengths kept in whole seconds.
export const MOMENT_REACH_MS = (MOMENT_SEC + 2) * 1000;

const round = (value, places) => (value === null ? null : Number(value.toFixed(places)));
const reaches = ({at}, from, to) => from <= at + MOMENT_REACH_MS && to >= at - MOMENT_REACH_MS;

/**
 * The books of one trip: its segments, their tracks and the moments that protect them. Every change
 * is made in memory at once, and `save` stores whatever it can, as often as it is called.
 */
export async function openTrip(services, clock) {
  const earlierFiles = await listCameraVideos(services).catch(() => []);
  const tripId = randomUUID();
  const moments = lastMoment.all().map(({at}) => ({at: Date.parse(at), isSaved: true}));
  const unfiled = new Set();
  let current = null;
  let previous = null;
  let earlierMs = 0;

  const markerOf = ({kind, at}, startMs) => ({
    kind,
    at: new Date(at).toISOString(),
    sec: Math.max(0, at - startMs) / 1000,
  });

  const describe = ({id, startMs, endMs = Infinity, uri}) => ({
    id,
    tripId,
    startedAt: new Date(startMs).toISOString(),
    protected: moments.some(moment => reaches(moment, startMs, endMs)),
    markers: moments
      .filter(moment => moment.segmentId === id)
      .map(moment => markerOf(moment, startMs)),
    cameraFile: uri && nameOf(uri),
  });

  async function saveMoment(moment) {
    for (const recording of recordings.all()) {
      if (recording.imported || !reaches(moment, startOf(recording), endOf(recording))) continue;
      const marker = markerOf(moment, startOf(recording));
      const markers = (recording.markers ?? []).filter(({at}) => at !== marker.at);
      if (recording.id === moment.segmentId) {
        markers.push({...marker, sec: Math.min(marker.sec, recording.durationSec)});
      }
      await recordings.update(recording.id, {protected: true, markers});
    }
    await lastMoment.put({id: 'latest', at: new Date(moment.at).toISOString()});
    moment.isSaved = true;
  }

  async function saveNotes(segment) {
    await openSegments.put(describe(segment));
    await saveSpeedTrack(services, segment.id, segment.speedTrack);
  }

  async function saveEnded(segment) {
    const {files} = services;
    const fileUri = videoUri(describe(segment), extensionOf(segment.uri ?? ''));
    if (segment.uri && (await files.size(segment.uri)) !== null) {
      await files.move(segment.uri, fileUri);
    }
    if (segment.uri) await saveNotes(segment);
    // A camera that failed may still finish its file, so an unplayable one is given some time.
    const outcome = await fileSegment(services, {...describe(segment), fileUri});
    if (outcome !== 'unplayable') unfiled.delete(segment);
    else segment.isGivenUp = clock.now() - segment.endMs > MOMENT_REACH_MS;
  }

  return {
    beginSegment() {
      current = {id: randomUUID(), startMs: clock.now(), speedTrack: []};
      unfiled.add(current);
    },

    /** Looks for the file that the camera is writing for this segment. */
    async findFile() {
      const segment = current;
      const taken = [...earlierFiles, ...unfiled]
        .filter(other => other !== segment && other.uri)
        .map(({uri}) => nameOf(uri));
      const [file] = (await listCameraVideos(services))
        .filter(({name}) => !taken.includes(name))
        .sort((a, b) => b.modifiedAt - a.modifiedAt);
      if (file && segment === current) segment.uri = file.uri;
      return file;
    },

    /** Returns how long the segment ran, in seconds. */
    endSegment(uri = current.uri) {
      const segment = Object.assign(current, {uri, endMs: clock.now()});
      current = null;
      if (uri) {
        previous = segment;
        earlierMs += segment.endMs - segment.startMs;
      }
      return (segment.endMs - segment.startMs) / 1000;
    },

    addFix({kmh, lat, lng}) {
      current?.speedTrack.push({
        t: round((clock.now() - current.startMs) / 1000, 1),
        kmh: round(kmh, 1),
        lat: round(lat, 6),
        lng: round(lng, 6),
      });
    },

    /** During an interruption, the marker goes at the end of what was last filmed. */
    addMoment(kind, {interrupted}) {
      const segment = interrupted && !current?.uri ? previous : (current ?? previous);
      moments.push({kind, at: clock.now(), segmentId: segment?.id});
    },

    recordedSec: () => (earlierMs + (current ? clock.now() - current.startMs : 0)) / 1000,

    /** Footage since this time may yet turn out to be protected. */
    keepSince: () =>
      Math.min(clock.now(), ...moments.filter(({isSaved}) => !isSaved).map(({at}) => at)) -
      MOMENT_REACH_MS,

    isFiled: () => unfiled.size === 0,
    hasRecordings: () => recordings.all().some(recording => recording.tripId === tripId),

    /** Resolves to whether all was stored. What a full disk refuses waits for the next call. */
    save: () =>
      inTurn(async () => {
        let isWhole = true;
        const noteFailure = () => {
          isWhole = false;
        };
        for (const segment of [...unfiled].filter(({isGivenUp}) => !isGivenUp)) {
          await (segment.endMs ? saveEnded(segment) : saveNotes(segment)).catch(noteFailure);
        }
        for (const moment of moments.filter(({isSaved}) => !isSaved)) {
          await saveMoment(moment).catch(noteFailure);
        }
        return isWhole;
      }),
  };
}
