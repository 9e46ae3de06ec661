import {boxAround, boxContains, MAX_SPOTS_PER_BOX} from '@kerbsight/rules';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {randomUUID} from 'expo-crypto';
import {
  confirmedAt,
  keepArea,
  loadSpots,
  MAX_CACHED_BYTES,
  useMapMemory,
  useSpots,
} from '../../tools/parking/spotCache';
import {expireAreas, syncSpot, syncView, viewAround} from '../../tools/parking/spotSync';
import {createFakeServices, dropConnection, refuse} from '../account/fakeServices';

const HERE = {lat: 30.25123, lng: 120.16456};
const FAR = {lat: 39.9, lng: 116.4};

const spotAt = (position, more) => ({
  id: randomUUID(),
  ...position,
  addressText: '西湖区文三路 478 号北侧',
  description: '大厦北侧辅路有十二个划线车位，从文三路右转进入，晚上通常有空位。',
  freeConditions: '工作日晚八点至早八点免费',
  hours: [{days: [1, 2, 3, 4, 5], from: '20:00', to: '08:00'}],
  maxStayMinutes: null,
  photoIds: [randomUUID(), randomUUID(), randomUUID()],
  updatedAt: '2027-01-01T00:00:00.000Z',
  ...more,
});

const northward = (count, more) =>
  Array.from({length: count}, (_, i) => spotAt({...HERE, lat: HERE.lat + i * 2e-5}, more));

function serverWith(spots) {
  const boxes = [];
  const services = createFakeServices({
    'GET /spots': () => {
      const found = spots.filter(spot => boxContains(boxes.at(-1), spot));
      return {
        spots: found.slice(0, MAX_SPOTS_PER_BOX),
        truncated: found.length > MAX_SPOTS_PER_BOX,
      };
    },
  });
  services.http.interceptors.request.use(config => {
    const [west, south, east, north] = config.params?.bbox.split(',').map(Number) ?? [];
    boxes.push({west, south, east, north});
    return config;
  });
  return {...services, boxes};
}

const cachedIds = () =>
  useSpots
    .getState()
    .spots.map(spot => spot.id)
    .sort();
const idsOf = (...spots) => spots.map(spot => spot.id).sort();

function restart() {
  useSpots.setState({spots: null});
  return loadSpots();
}

async function rowBytes() {
  const rows = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return rows.map(([, text]) => Buffer.byteLength(text));
}

beforeEach(async () => {
  jest.useFakeTimers();
  expireAreas();
  jest.advanceTimersByTime(1);
  useMapMemory.setState({areas: []});
  await AsyncStorage.clear();
  await restart();
});

test('a hidden spot leaves the cache at the next sync of its area, and other areas stay', async () => {
  const [kept, hidden, far] = [spotAt(HERE), spotAt(HERE), spotAt(FAR)];
  await syncView(serverWith([kept, hidden, far]), viewAround(HERE));
  await syncView(serverWith([far]), viewAround(FAR));
  const firstSync = Date.now();
  jest.advanceTimersByTime(3600_000);
  await syncView(serverWith([kept]), viewAround(HERE));
  await restart();
  expect(cachedIds()).toEqual(idsOf(kept, far));
  const ageOf = ({id}) => confirmedAt(useSpots.getState().spots.find(spot => spot.id === id));
  expect([ageOf(kept), ageOf(far)]).toEqual([Date.now(), firstSync]);
});

test('panning in a town just synced asks nothing, and an unchanged answer redraws nothing', async () => {
  const server = serverWith([spotAt(HERE)]);
  await syncView(server, viewAround(HERE));
  const {spots} = useSpots.getState();
  await syncView(server, viewAround({...HERE, lat: 30.3}));
  expect(server.boxes).toEqual([{west: 120, south: 30.11, east: 120.33, north: 30.39}]);
  await syncView(server, viewAround(HERE), {force: true});
  expect(server.boxes).toHaveLength(2);
  expect(useSpots.getState().spots).toBe(spots);
});

test('a cut answer evicts nothing; the view is then asked for by itself', async () => {
  const [inView, inTown] = [spotAt({...HERE, lat: 30.2}), spotAt({...HERE, lat: 30.15})];
  const view = viewAround(inView);
  await syncView(serverWith([inView, inTown]), view);
  const crowded = serverWith(northward(1200));
  expect(await syncView(crowded, view, {force: true})).toBe(true);
  expect(cachedIds()).toContain(inTown.id);
  expect(cachedIds()).not.toContain(inView.id);
  expect(await syncView(crowded, {centre: HERE, box: boxAround(HERE, 90_000)})).toBe(false);
});

test('an area across the antimeridian syncs like any other', async () => {
  const spots = [spotAt({lat: -16.8, lng: 179.99}), spotAt({lat: -16.8, lng: -179.99})];
  const server = serverWith(spots);
  for (const spot of spots) await syncView(server, viewAround(spot));
  expect(cachedIds()).toEqual(idsOf(...spots));
  expect(server.boxes).toHaveLength(1);
});

test("5,000 spots fit in half of Android's default storage, in rows far under its limit", async () => {
  const spots = northward(5000);
  await keepArea(viewAround(HERE), {spots, truncated: false});
  await restart();
  expect(useSpots.getState().spots).toHaveLength(5000);
  expect(useSpots.getState().spots.find(spot => spot.id === spots[7].id)).toMatchObject(spots[7]);
  expect(Math.max(...(await rowBytes()))).toBeLessThan(400_000);
});

test('past its budget, the cache keeps the nearest spots', async () => {
  const spots = northward(2000, {description: '长'.repeat(1000)});
  await keepArea(viewAround(HERE), {spots: [...spots].reverse(), truncated: false});
  expect((await rowBytes()).reduce((a, b) => a + b)).toBeLessThan(MAX_CACHED_BYTES * 1.01);
  expect(cachedIds().length).toBeGreaterThan(800);
  expect(cachedIds()).toEqual(idsOf(...spots.slice(0, cachedIds().length)));
});

test('a damaged row costs only its own spots, and a full disk hides none', async () => {
  const spots = ['00', '01'].map(end => spotAt(HERE, {id: `id-${end}`}));
  await syncView(serverWith(spots), viewAround(HERE));
  await AsyncStorage.setItem('spots:0', '{"version":1,"spo');
  await restart();
  expect(cachedIds()).toEqual(['id-01']);
  AsyncStorage.multiSet.mockRejectedValueOnce(new Error('database or disk is full'));
  await syncView(serverWith(spots), viewAround(HERE), {force: true});
  expect(cachedIds()).toEqual(['id-00', 'id-01']);
});

test.each([
  ['deleted', () => refuse(404, 'notFound'), 0],
  ['hidden, as its author sees it', () => ({spot: spotAt(HERE, {id: 'a0', status: 'hidden'})}), 0],
  ['out of reach', () => dropConnection(), 1],
])('opening a spot that is %s', async (_, answer, left) => {
  await syncView(serverWith([spotAt(HERE, {id: 'a0'})]), viewAround(HERE));
  await syncSpot(createFakeServices({'GET /spots/a0': answer}), 'a0').catch(() => {});
  expect(cachedIds()).toHaveLength(left);
});
