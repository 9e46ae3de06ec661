import {ALWAYS_FREE, boxAround} from '@kerbsight/rules';
import {formatDays} from '../../tools/parking/describeHours';
import {describeFreedom, formatDistance, toPins} from '../../tools/parking/describeSpot';
import {byDistance, searchSpots, withinReach} from '../../tools/parking/findSpots';
import {changesTo} from '../../tools/parking/reports';
import '../../tools/translations';

const NIGHTS = [{days: [1, 2, 3, 4, 5], from: '20:00', to: '08:00'}];
const MONDAY_NOON = new Date(2027, 0, 4, 12);

test.each([
  ['Av. José Martí 12', 'jose MARTI', true],
  ['Jose Marti', 'martí,  josé', true],
  ['文三路４７８号Ａ座', '478号a', true],
  ['文三路478号', '文三路，４７８', true],
  ['ﾊﾟｰｷﾝｸﾞ', 'パーキング', true],
  ['Hauptstraße 1', 'STRASSE', true],
  ['Łódź, Søndergade', 'lodz sonder', true],
  ['Đường Nguyễn Huệ', 'duong nguyen hue', true],
  ["King's Road", 'king’s', true],
  ['12 Mill Lane', '.*', false],
  ['12 Mill Lane', 'mill road', false],
])('"%s" searched for as "%s"', (addressText, query, found) => {
  expect(searchSpots([{addressText}], query)).toHaveLength(Number(found));
});

test('a pin says whether the spot is free now, and its maximum stay', () => {
  const spots = [
    {hours: ALWAYS_FREE, maxStayMinutes: 120},
    {hours: NIGHTS, maxStayMinutes: null},
    {hours: null, maxStayMinutes: 45},
    {hours: null, maxStayMinutes: null},
  ];
  expect(toPins(spots, MONDAY_NOON).map(({tone, label}) => `${tone}: ${label}`)).toEqual([
    'free: Free now · 2 h',
    'closed: Not free now',
    'unknown: Max 45 min',
    'unknown: ',
  ]);
});

test('the next change names its day when it is not soon', () => {
  const changeAt = date => describeFreedom({hours: NIGHTS}, date).change;
  expect(changeAt(MONDAY_NOON)).toBe('Free from 20:00');
  expect(changeAt(new Date(2027, 0, 4, 23))).toBe('Free until 08:00');
  expect(changeAt(new Date(2027, 0, 9, 12))).toBe('Free from Mon 20:00');
});

test('days and distances read as people write them', () => {
  expect(['6321', '67', '1234567'].map(days => formatDays([...days].map(Number)))).toEqual([
    'Mon–Wed, Sat',
    'Sat, Sun',
    'Every day',
  ]);
  expect([44, 996, 12_340, 450_000].map(formatDistance)).toEqual([
    '40 m',
    '1.0 km',
    '12.3 km',
    '450 km',
  ]);
});

test('a correction carries only what changed', () => {
  const spot = {lat: 1, lng: 2, hours: NIGHTS, maxStayMinutes: 60};
  expect(changesTo(spot, {...spot, hours: [{...NIGHTS[0]}], text: 'Closed'})).toBeUndefined();
  expect(changesTo(spot, {...spot, maxStayMinutes: null})).toEqual({maxStayMinutes: null});
});

test('the list leaves out the spots of a far city, unless the map shows them', () => {
  const here = {lat: 30, lng: 120};
  const rows = byDistance(
    [
      {lat: 31, lng: 121},
      {lat: 30.5, lng: 120},
    ],
    here,
  );
  const listed = metres => withinReach(rows, boxAround(here, metres)).map(({spot}) => spot.lat);
  expect(listed(500)).toEqual([30.5]);
  expect(listed(200_000)).toEqual([30.5, 31]);
});
