import {PENDING_SPOTS, PUBLISHED_SPOTS} from './sampleSpots.js';

const AUTHORS = ['Lucía Ferreira', 'Mateo Silva', '陈晓雯'];

/** Fills an empty dev server through its own API: a map, a review queue and two open reports. */
export async function seedSamples(api) {
  const authors = await Promise.all(AUTHORS.map(name => api.signIn(name)));
  const tokenOf = index => authors[index % authors.length].token;

  const published = await Promise.all(
    PUBLISHED_SPOTS.map(async (fields, index) => {
      const pictures = [0, 1, 2].map(n => 10 + index * 3 + n).slice(0, index < 4 ? 3 : 1);
      const {id} = await api.submitSpot(tokenOf(index), {...fields, pictures});
      return (await api.approve(id)).spot;
    }),
  );
  for (const [index, fields] of PENDING_SPOTS.entries()) {
    await api.submitSpot(tokenOf(index), fields);
  }

  const report = (index, body) =>
    api.ask('POST', '/reports', {
      token: tokenOf(index + 1),
      body: {spotId: published[index].id, ...body},
    });
  await report(2, {
    type: 'correction',
    text: 'The sign at the gate now says 90 minutes.',
    changes: {maxStayMinutes: 90, freeConditions: 'The first 90 minutes are free.'},
  });
  await report(6, {type: 'abuse', text: 'This side became a loading zone. I was fined here.'});
}
