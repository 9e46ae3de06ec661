import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';
import {createFakeDetector} from '../../../../test/fakeDetector';
import {isReady, renderPhoto, retryPhoto, usePhotoErrors} from '../../tools/contribute/draftPhotos';
import {drafts, loadDrafts, saveFields, startDraft} from '../../tools/contribute/drafts';
import {flushOutbox, queueDraft, startOutbox} from '../../tools/contribute/outbox';
import {useOwnSpots} from '../../tools/contribute/ownSpots';
import {discard, listSubmissions, reopen} from '../../tools/contribute/submissions';
import {useSession} from '../../tools/sessionStore';
import {dropConnection, refuse, USER} from '../account/fakeServices';
import {createContributor, FIELDS, HASHES, writeDraft} from './fakeContributor';

const OTHER = {...USER, id: 'user-2'};
const BLURRED = HASHES.map(hash => `${hash} without plate,face`);
const connected = deliver => deliver();
const contents = spot => spot.photos.map(photo => photo.content);

let phone;
let draft;

async function setUp() {
  await AsyncStorage.clear();
  await drafts.load();
  useSession.setState({user: USER});
  useOwnSpots.setState({spots: null});
  phone = createContributor();
  draft = await writeDraft(phone);
}

async function submit(confirmOrdinary = false) {
  await drafts.update(draft.id, {queued: true, confirmOrdinary});
  await flushOutbox(phone);
}

beforeAll(() => jest.useFakeTimers());
beforeEach(setUp);
afterEach(() => jest.clearAllTimers());

test('whichever requests or answers are lost, across restarts, a draft arrives exactly once', async () => {
  const fates = fc.array(fc.constantFrom('fine', 'fine', 'fine', 'requestLost', 'answerLost'), {
    maxLength: 30,
    size: 'max',
  });
  const property = fc.asyncProperty(fates, async planned => {
    await setUp();
    const left = [...planned];
    phone.wire = deliver => {
      const fate = left.shift() ?? 'fine';
      const answer = fate !== 'requestLost' && deliver();
      return fate === 'fine' ? answer : dropConnection();
    };
    await submit();
    while (drafts.get(draft.id)?.queued) await loadDrafts(phone).then(() => flushOutbox(phone));

    expect(Object.values(phone.server.spots)).toMatchObject([{...FIELDS, status: 'pending'}]);
    expect(contents(phone.server.spots[draft.id])).toEqual(BLURRED);
    expect([phone.server.submits, drafts.all().length, phone.disk.size]).toEqual([1, 0, 0]);
  });
  await fc.assert(property, {seed: 8, numRuns: 150});
});

test('a draft that the user did not submit is never sent', async () => {
  await flushOutbox(phone);
  expect(phone.server.spots).toEqual({});
});

test('an unavailable server is tried again by itself, less and less often', async () => {
  phone.wire = jest.fn(() => refuse(503, 'unavailable'));
  await submit();
  await jest.advanceTimersByTimeAsync(36_000);
  expect(phone.wire).toHaveBeenCalledTimes(4);
  phone.wire = connected;
  await jest.advanceTimersByTimeAsync(40_000);
  expect(phone.server.submits).toBe(1);
});

test('another account neither sees nor sends a draft, even one that was under way', async () => {
  const stop = startOutbox(phone);
  await jest.advanceTimersByTimeAsync(1);
  phone.wire = jest.fn(deliver => {
    useSession.setState({user: OTHER});
    return deliver();
  });
  await submit();
  await jest.advanceTimersByTimeAsync(600_000);
  expect(phone.wire).toHaveBeenCalledTimes(1);
  expect(
    listSubmissions(OTHER.id, drafts.use.getState().byId, useOwnSpots.getState().spots),
  ).toEqual([]);

  phone.wire = connected;
  useSession.setState({user: USER});
  await jest.advanceTimersByTimeAsync(1);
  expect(useOwnSpots.getState().spots).toMatchObject([{id: draft.id, status: 'pending'}]);
  useSession.setState({user: null});
  expect(useOwnSpots.getState().spots).toBeNull();
  stop();
});

test('edits made after a submit whose answer was lost replace what arrived', async () => {
  phone.wire = deliver => {
    const answer = deliver();
    return phone.server.submits ? dropConnection() : answer;
  };
  await submit();
  const [photo] = (await reopen(phone, draft)).photos;
  await saveFields(draft.id, {...FIELDS, addressText: '7 Library Lane'});
  const tracks = photo.tracks.map(track => ({...track, keep: track.kind === 'plate'}));
  await renderPhoto(phone, draft.id, photo, {tracks});
  phone.wire = connected;
  await queueDraft(phone, draft.id, {confirmOrdinary: false});
  await flushOutbox(phone);

  expect(phone.server.spots[draft.id]).toMatchObject({
    status: 'pending',
    addressText: '7 Library Lane',
  });
  expect(contents(phone.server.spots[draft.id])).toEqual([
    ...BLURRED.slice(1),
    `${HASHES[0]} without face`,
  ]);
});

test('when the server disagrees on the reward, the draft waits for confirmation', async () => {
  phone.server.hashOf = () => HASHES[0];
  await submit();
  await jest.advanceTimersByTimeAsync(600_000);
  expect(drafts.get(draft.id)).toMatchObject({
    queued: false,
    problem: 'confirmOrdinary',
    photos: HASHES.map(() => ({pHash: HASHES[0]})),
  });
  expect(phone.server.submits).toBe(0);
  await submit(true);
  expect(phone.server.submits).toBe(1);
});

test('a ban or a lost photo file gives the draft back with its text', async () => {
  phone.wire = () => refuse(403, 'banned');
  await submit();
  expect(drafts.get(draft.id)).toMatchObject({queued: false, problem: 'banned', fields: FIELDS});
  phone.wire = connected;
  phone.disk.delete(draft.photos[1].uri);
  await submit();
  expect(drafts.get(draft.id)).toMatchObject({
    problem: 'photoMissing',
    photos: [draft.photos[0], draft.photos[2]],
  });
});

test('a photo that could not be blurred is not uploaded, and can be tried again', async () => {
  phone.detector = createFakeDetector({failWith: 'selfCheckFailed'});
  draft = await writeDraft(phone);
  expect(draft.photos.some(isReady)).toBe(false);
  expect(usePhotoErrors.getState()[draft.photos[1].id].code).toBe('selfCheckFailed');
  await submit(true);
  expect(phone.server.spots[draft.id].photos).toEqual([]);
  phone.detector = createFakeDetector();
  await retryPhoto(phone, draft.id, draft.photos[1]);
  expect(drafts.get(draft.id).photos.filter(isReady)).toHaveLength(1);
});

test('launch clears empty drafts and stray photos; an unsent draft is deleted offline', async () => {
  await startDraft();
  phone.disk.set('spotDrafts/gone/photo.source', 'unblurred');
  await loadDrafts(phone);
  expect([drafts.all().length, phone.disk.size]).toEqual([1, 6]);
  phone.wire = () => dropConnection();
  await discard(phone, draft);
  expect([drafts.all().length, phone.disk.size]).toEqual([0, 0]);
});
