import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import test from 'node:test';
import {ALWAYS_FREE} from '@kerbsight/rules';
import fc from 'fast-check';
import {
  appleTestToken,
  drawSpotPicture,
  legacyTestTransaction,
  photoForm,
  ROUTES,
  SPOT_EXAMPLE,
  startTestServer,
  wechatTestCode,
} from './support/server.js';

const SEED = Number(process.env.FUZZ_SEED ?? 1);
const RUNS = Number(process.env.FUZZ_RUNS ?? 40);

const {api} = await startTestServer();
const moderator = await api.moderatorToken();
const picture = await drawSpotPicture(1, 64);

const oddText = fc.oneof(
  fc.string({unit: 'binary'}),
  fc.constantFrom('', '\0', '\ud800', "'; --", '\\', '?', '😊'.repeat(100), 'x'.repeat(5000)),
  fc.constantFrom('0000-01-01T00:00:00Z', '9999-12-31T23:59:59-23:59', '1e999', '-1', '__proto__'),
);
const oddValue = fc.oneof(
  oddText,
  fc.double(),
  fc.jsonValue({maxDepth: 2}),
  fc.constantFrom(undefined, null, 5e-324, 2 ** 53, {toSqlString: '1'}, [[]], {length: 1}),
);

/** A valid value with one part, at any depth, made odd. The rest gets it past validation. */
function spoiled(valid) {
  if (typeof valid !== 'object') return oddValue;
  const parts = Object.keys(valid).map(key =>
    spoiled(valid[key]).map(value => Object.assign(structuredClone(valid), {[key]: value})),
  );
  return fc.oneof(...parts, oddValue);
}

const spoiledBytes = fc.oneof(
  fc.constant(picture),
  fc.nat(picture.length).map(end => picture.subarray(0, end)),
  fc
    .tuple(fc.nat(picture.length - 4), fc.nat(255))
    .map(([at, byte]) => Buffer.from(picture).fill(byte, at, at + 4)),
);

const asText = fields =>
  Object.fromEntries(
    Object.entries(fields ?? {})
      .slice(0, 12)
      .map(([key, value]) => [key, typeof value === 'string' ? value : JSON.stringify(value)]),
  );

const rawBody = fc.record({
  body: fc.oneof(
    fc.uint8Array(),
    fc
      .constantFrom('{', '['.repeat(9000) + ']'.repeat(9000), '--x\r\n')
      .map(text => Buffer.from(text)),
  ),
  headers: fc.record(
    {
      'content-type': fc.constantFrom(
        'application/json',
        'application/json; charset=nothing',
        'application/x-www-form-urlencoded',
        'multipart/form-data',
        'multipart/form-data; boundary=x',
      ),
      'content-encoding': fc.constantFrom('identity', 'identity', 'gzip', 'nothing'),
    },
    {requiredKeys: []},
  ),
});

const BODIES = {
  json: fields => fields.map(body => ({body})),
  form: fields => fields.map(body => ({body: new URLSearchParams(asText(body))})),
  photo: fields =>
    fc.tuple(spoiledBytes, fields).map(([bytes, body]) => ({body: photoForm(bytes, asText(body))})),
};

/** Records in the state that a route acts on, and a valid value for each of its inputs. */
async function prepare({call}) {
  const driver = await api.signIn();
  const isDraft = /^\w+ \/spots\/:id(?!\/(withdraw|copy))/.test(call);
  let spot = await api[isDraft ? 'draftSpot' : 'submitSpot'](driver.token, {reward: false});
  if (/copy/.test(call)) await api.reject(spot.id);
  if (/reports|hide/.test(call)) ({spot} = await api.approve(spot.id));
  const valid = {
    ...SPOT_EXAMPLE,
    ...(await api.ask('POST', '/auth/apple/nonce')),
    hours: ALWAYS_FREE,
    maxStayMinutes: 60,
    changes: {addressText: 'A', lat: 1, hours: ALWAYS_FREE},
    id: randomUUID(),
    spotId: spot.id,
    photoId: spot.photoIds[0],
    userId: driver.user.id,
    authorId: driver.user.id,
    revision: spot.revision,
    status: /reports/.test(call) ? 'open' : 'pending',
    type: 'correction',
    month: '2027-01',
    used: 1,
    page: 1,
    expires: 1,
    signature: '0'.repeat(64),
    bbox: '0,0,1,1',
    banned: 'true',
    confirmOrdinary: true,
    pHash: '0'.repeat(16),
    capturedInApp: 'true',
    capturedAt: '2027-01-01T00:00:00Z',
    identityToken: appleTestToken('a'),
    code: wechatTestCode('a'),
    signedAppTransaction: legacyTestTransaction('paid'),
  };
  const ids = {spots: spot.id, photos: valid.photoId, users: valid.userId};
  if (/reports\//.test(call)) {
    const body = {...valid, text: 'Wrong'};
    ids.reports = (await api.ask('POST', '/reports', {...driver, body})).report.id;
  }
  return {driver, valid, id: ids[/(\w+)\/:id/.exec(call)?.[1]]};
}

const validFor = (schema, valid) =>
  Object.fromEntries(Object.keys(schema.shape).map(key => [key, valid[key] ?? 'text']));

function requestsTo(route, {valid, id}) {
  const pathWith = segment =>
    route.call.split(' ')[1].replace(/:(\w+)/g, (_, name) => segment(name));
  const path = pathWith(name => ({...valid, id})[name]);
  const segments = fc.oneof(
    oddText.filter(Boolean).map(text => encodeURIComponent(text.toWellFormed())),
    fc.constantFrom('%', '%ff', '..%2f..%2f', randomUUID()),
  );
  const queries = spoiled(route.query ? validFor(route.query, valid) : {page: 1});
  const requests = [
    segments.map(segment => ({path: pathWith(() => segment)})),
    queries.map(query => ({path: `${path}?${new URLSearchParams(asText(query))}`})),
  ];
  if (!route.body) return fc.oneof(...requests);
  const fields = validFor(route.body, valid);
  assert.ok(route.body.safeParse(fields).success, 'the example to spoil is valid');
  const bodies = BODIES[route.encoding ?? 'json'](
    fc.oneof(fc.constant(fields), {arbitrary: spoiled(fields), weight: 6}),
  );
  const sent = (arbitrary, weight) => ({
    arbitrary: arbitrary.map(each => ({path, ...each})),
    weight,
  });
  return fc.oneof(...requests, sent(rawBody, 2), sent(bodies, 8));
}

for (const route of ROUTES) {
  test(`${route.call} meets malformed input with no 500`, async () => {
    const prepared = await prepare(route);
    const token = route.access === 'moderator' ? moderator : prepared.driver.token;
    await fc.assert(
      fc.asyncProperty(requestsTo(route, prepared), async ({path, ...options}) => {
        const {status} = await api.call(route.call.split(' ')[0], path, {token, ...options});
        assert.ok(status < 500, `answered ${status}`);
      }),
      {seed: SEED, numRuns: RUNS, endOnFailure: true},
    );
  });
}
