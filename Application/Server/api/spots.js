// GET    /spots?bbox=                   anyone
// GET    /spots/:id                     anyone if approved, else its author
// POST   /spots                         a driver who is not banned
// PUT    /spots/:id                     its author, if not banned
// POST   /spots/:id/submit, /copy       its author, if not banned
// POST   /spots/:id/withdraw            its author
// DELETE /spots/:id                     its author
import {spotDraftSchema} from '@kerbsight/rules';
import {z} from 'zod';
import {getSpot} from '../db/spotStore.js';
import {found} from '../errors.js';
import * as contributions from '../flows/contributions.js';
import {findPublishedSpots, readPublishedSpots} from '../flows/spotSearch.js';
import {OwnSpot, record, Spot} from './answers.js';
import {chosenId, idParams} from './inputs.js';
import {spotAnswer} from './views.js';

const {lat, lng} = spotDraftSchema.shape;

const bbox = z
  .string()
  .describe('west,south,east,north in WGS-84 degrees. West > east crosses the antimeridian.')
  .transform(text => text.split(',').map(part => (part.trim() ? Number(part) : NaN)))
  .pipe(z.tuple([lng, lat, lng, lat]))
  .transform(([west, south, east, north]) => ({west, south, east, north}))
  .refine(({south, north}) => south <= north, 'invalid');

const ownSpot = record({spot: OwnSpot});
const madeOnce = {201: 'The new draft', 200: 'The spot that already has this id, unchanged'};

function draftAnswer(context, res, {spot, created}) {
  res.status(created ? 201 : 200);
  return spotAnswer(context, spot);
}

const answering =
  flow =>
  async ({user, params, body}, context) =>
    spotAnswer(context, await flow(context, user, params.id, body));

export const spotRoutes = [
  {
    call: 'GET /spots',
    summary: 'Approved spots in a box: at most 1,000, favouring its centre when truncated',
    access: 'anyone',
    query: z.object({bbox}),
    answer: record({spots: z.array(Spot), truncated: z.boolean()}),
    handle: ({query}, {pool}) => findPublishedSpots(pool, query.bbox),
  },
  {
    call: 'GET /spots/:id',
    summary: 'An approved spot, or the caller’s own in any status',
    access: 'optionalDriver',
    params: idParams,
    answer: record({spot: z.union([Spot, OwnSpot])}),
    async handle({user, params}, context) {
      const spot = user && (await getSpot(context.pool, params.id));
      if (spot && spot.authorId === user.id) return spotAnswer(context, spot);
      const [published] = await readPublishedSpots(context.pool, [params.id]);
      return {spot: found(published)};
    },
  },
  {
    call: 'POST /spots',
    summary: 'Make a draft',
    access: 'contributor',
    body: spotDraftSchema.extend({id: chosenId}),
    answer: ownSpot,
    statuses: madeOnce,
    handle: async ({user, body, res}, context) =>
      draftAnswer(context, res, await contributions.createDraft(context, user, body)),
  },
  {
    call: 'PUT /spots/:id',
    summary: 'Replace the fields of a draft, or of a withdrawn spot, which becomes a draft',
    access: 'contributor',
    params: idParams,
    body: spotDraftSchema,
    answer: ownSpot,
    handle: answering(contributions.editDraft),
  },
  {
    call: 'POST /spots/:id/submit',
    summary: 'Send a draft for review. One that earns no reward must be confirmed',
    access: 'contributor',
    params: idParams,
    body: z.object({confirmOrdinary: z.boolean().default(false)}),
    answer: ownSpot,
    handle: answering(contributions.submitSpot),
  },
  {
    call: 'POST /spots/:id/withdraw',
    summary: 'Take a pending spot out of review',
    access: 'driver',
    params: idParams,
    answer: ownSpot,
    handle: answering(contributions.withdrawSpot),
  },
  {
    call: 'POST /spots/:id/copy',
    summary: 'Copy a rejected spot and its photos into a new draft',
    access: 'contributor',
    params: idParams,
    body: z.object({id: chosenId}),
    answer: ownSpot,
    statuses: madeOnce,
    handle: async ({user, params, body, res}, context) =>
      draftAnswer(context, res, await contributions.copyToDraft(context, user, params.id, body.id)),
  },
  {
    call: 'DELETE /spots/:id',
    summary: 'Delete a draft, or a withdrawn or rejected spot',
    access: 'driver',
    params: idParams,
    handle: ({user, params}, context) => contributions.removeSpot(context, user, params.id),
  },
];
