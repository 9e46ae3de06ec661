// Made-up spots on real streets of the default city. None of it is true of those streets.
import {ALWAYS_FREE} from '@kerbsight/rules';

const WEEKDAYS = [1, 2, 3, 4, 5];
const NIGHTS_AND_WEEKENDS = [
  {days: WEEKDAYS, from: '18:00', to: '10:00'},
  {days: [6, 7], from: '00:00', to: '24:00'},
];

const always = {hours: ALWAYS_FREE, freeConditions: 'Free at all times, no permit needed.'};
const nights = {
  hours: NIGHTS_AND_WEEKENDS,
  freeConditions: 'Metered on weekdays from 10:00 to 18:00. Free outside those hours.',
};
const twoHours = {
  hours: [{days: [...WEEKDAYS, 6], from: '08:00', to: '21:00'}],
  maxStayMinutes: 120,
  freeConditions: 'The first two hours are free. The gate closes at 21:00.',
};
const unsigned = {freeConditions: 'No meter and no sign. Keep clear of the garage doors.'};

const spot = (lat, lng, addressText, terms, description) => ({
  lat,
  lng,
  addressText,
  description,
  ...terms,
});

// prettier-ignore
export const PUBLISHED_SPOTS = [
  spot(-34.9077, -56.1866, 'Soriano y Ejido', nights, 'Eight bays along the back of the city hall. They empty quickly once the offices close.'),
  spot(-34.9034, -56.1838, 'Mercedes y Vázquez', unsigned, 'Kerbside on the north side, between the pharmacy and the corner. Room for five small cars.'),
  spot(-34.9025, -56.1778, 'Colonia y Eduardo Acevedo', twoHours, 'Open lot behind the bookshop. Take a ticket at the gate and show it on the way out.'),
  spot(-34.9109, -56.1902, 'Durazno y Zelmar Michelini', always, 'Quiet street under plane trees, with unmarked parking on both sides. Well lit at night.'),
  spot(-34.9153, -56.1819, 'Rambla República Argentina y Minas', always, 'Long lay-by facing the sea, with about thirty angled bays. Windy, and busy at sunset.'),
  spot(-34.9088, -56.1985, 'Canelones y Ciudadela', nights, 'Marked bays two blocks from the theatre. Come an hour early on show nights.'),
  spot(-34.9006, -56.1904, 'Cerro Largo y Cuareim', nights, 'Wide one-way street with parking on the left. The right side is a bus lane.'),
  spot(-34.9121, -56.1697, 'Parque Rodó, Gonzalo Ramírez', {...always, maxStayMinutes: 240}, 'Gravel lot at the north gate of the park. Half of it is taken by the fair on Sundays.'),
  spot(-34.8952, -56.1668, 'Tres Cruces, Goes y Acevedo Díaz', twoHours, 'Ground level of the terminal car park. The height limit is 2.1 metres.'),
  spot(-34.9071, -56.2098, 'Ciudad Vieja, 25 de Mayo y Colón', nights, 'Cobbled street near the port market. Narrow, so fold your mirrors.'),
];

// prettier-ignore
export const PENDING_SPOTS = [
  {...spot(-34.9098, -56.1772, 'Maldonado y Salto', always, 'Ten bays beside the school wall. Free all day, but full at drop-off and pick-up times.'), pictures: [41, 42, 43]},
  {...spot(-34.9078, -56.1868, 'Soriano 1380', nights, 'A row of bays behind the city hall, free in the evening and all weekend.'), pictures: [44, 44, 45]},
  {...spot(-34.8991, -56.1812, 'Paysandú y Magallanes', unsigned, 'Free kerb, 4 cars'), pictures: [46]},
];
