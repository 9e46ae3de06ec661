import {findClips, groupByDayAndTrip} from '../../tools/library/listing';

const at = (day, hour, minute) => new Date(2027, 0, day, hour, minute).toISOString();
const RECORDINGS = [
  {id: 'a', tripId: 'night', startedAt: at(7, 23, 58), plates: ['京A12305']},
  {id: 'b', tripId: 'night', startedAt: at(8, 0, 1), plates: ['KS24TRX', 'LM57HPA']},
  {id: 'c', tripId: 'noon', startedAt: at(8, 12, 0), protected: true},
  {id: 'd', imported: true, startedAt: at(8, 13, 0)},
];
const CLIPS = [
  ...RECORDINGS.map(({id}) => ({id, recordingId: id, startSec: 0})),
  {id: 'cut', recordingId: 'b', startSec: 20, isViolation: true, plateText: 'KS24TRX'},
  {id: 'orphan', recordingId: 'gone', startSec: 0},
];
const byId = records => Object.fromEntries(records.map(record => [record.id, record]));
const find = view => findClips({clipsById: byId(CLIPS), recordingsById: byId(RECORDINGS), ...view});

test('groups by local day, then by trip, newest first', () => {
  const rows = groupByDayAndTrip(find()).map(({type, key}) => (type === 'clip' ? key : type));
  expect(rows.join(' ')).toBe('day trip d trip c trip cut b day trip a');
});

test.each([
  [{filter: 'flagged'}, ['cut']],
  [{filter: 'protected'}, ['c', 'cut']],
  [{query: 'ks24 t'}, ['cut', 'b']],
  [{query: 'LM57'}, ['b']],
  [{query: '京a·123o'}, ['a']],
  [{query: '.*'}, []],
])('%j finds %j', (view, keys) => {
  expect(find(view).map(({key}) => key)).toEqual(keys);
});
