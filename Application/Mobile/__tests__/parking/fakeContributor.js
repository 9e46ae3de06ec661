import {checkSubmission, nextStatus} from '@kerbsight/rules';
import axios from 'axios';
import {createFakeDetector} from '../../../../test/fakeDetector';
import {addPhoto, blurPhotos} from '../../tools/contribute/draftPhotos';
import {drafts, saveFields, startDraft} from '../../tools/contribute/drafts';
import {createFakeServices, refuse} from '../account/fakeServices';

export const HASHES = ['0000000000000000', 'ffffffff00000000', '00000000ffffffff'];

export const FIELDS = {
  lat: 1,
  lng: 2,
  addressText: '5 Library Lane',
  description: 'Six marked bays behind the old library',
  freeConditions: 'Always free',
  hours: null,
  maxStayMinutes: null,
};

/** The spot routes, on the shared rules. `submits` counts the times that a spot entered the queue. */
function createSpotServer() {
  const server = {spots: {}, submits: 0, hashOf: form => form.get('pHash')};
  server.answer = (method, [, , id, action, photoId], body) => {
    if (!id) {
      return {
        spot: (server.spots[body.id] ??= {...body, status: 'draft', photos: [], photoIds: []}),
      };
    }
    const spot = server.spots[id] ?? refuse(404, 'notFound');
    const take = step =>
      (spot.status = nextStatus(spot.status, step) ?? refuse(409, 'invalidState'));
    const setPhotos = photos =>
      Object.assign(spot, {photos, photoIds: photos.map(photo => photo.id)});
    if (action === 'submit') {
      if (!checkSubmission(spot).rewardEligible && !body.confirmOrdinary) {
        refuse(409, 'confirmOrdinary');
      }
      take('submit');
      server.submits++;
    } else if (action === 'photos') {
      take('edit');
      if (method === 'delete') return setPhotos(spot.photos.filter(photo => photo.id !== photoId));
      const photo = {
        id: body.get('id'),
        pHash: server.hashOf(body),
        capturedInApp: true,
        content: body.get('photo'),
      };
      setPhotos([...spot.photos, photo]);
      return photo;
    } else {
      take(action ?? 'edit');
      Object.assign(spot, body);
    }
    return {spot};
  };
  return server;
}

/** Services with files in a Map. `wire(deliver)` carries each call, and a test may replace it. */
export function createContributor() {
  const disk = new Map();
  const server = createSpotServer();
  const services = {...createFakeServices(), disk, server, wire: deliver => deliver()};
  const adapter = async ({method, url, data}) => {
    const answer = await services.wire(() => server.answer(method, url.split('/'), data));
    return {status: 200, data: JSON.parse(JSON.stringify(answer))};
  };
  const under = folder => [...disk.keys()].filter(uri => uri.startsWith(folder));
  return Object.assign(services, {
    http: axios.create({baseURL: 'https://api.test', adapter, transformRequest: []}),
    detector: createFakeDetector(),
    engine: {run: async (_job, {uri}) => disk.get(uri).slice(0, 16)},
    media: {
      still: async (uri, {tracks, outputUri}) =>
        disk.set(
          outputUri,
          `${disk.get(uri)} without ${tracks.filter(track => !track.keep).map(track => track.kind)}`,
        ),
    },
    files: {
      size: async uri => disk.get(uri)?.length ?? null,
      move: async (from, to) => disk.set(to, disk.get(from)).delete(from),
      remove: async uri => under(uri).forEach(file => disk.delete(file)),
      list: async folder =>
        under(folder)
          .map(uri => uri.split('/')[1])
          .map(name => ({name, uri: `${folder}/${name}`})),
      formPart: async uri => disk.get(uri),
    },
  });
}

/** A reward-eligible draft, each of whose photos holds its own hash as text. */
export async function writeDraft(services) {
  const {id} = await startDraft();
  await saveFields(id, FIELDS);
  for (const hash of HASHES) {
    services.disk.set('camera.jpg', hash);
    await addPhoto(services, id, {uri: 'camera.jpg', capturedInApp: true});
  }
  await blurPhotos(services, id);
  return drafts.get(id);
}
