// GET  /moderation/spots, and /:id                              a moderator
// POST /moderation/spots/:id/approve, /reject, /hide, /unhide   a moderator
import {checkSubmission, idSchema} from '@kerbsight/rules';
import {z} from 'zod';
import {
  getModeratedSpots,
  getQueueNeighbours,
  MODERATED_STATUSES,
  pageOfSpots,
} from '../../db/spotStore.js';
import {found} from '../../errors.js';
import {approveSpot, hideSpot, rejectSpot, unhideSpot} from '../../flows/review.js';
import {findNeighbours} from '../../flows/spotSearch.js';
import {count, Entitlement, id, OwnSpot, pageOf, record, text} from '../answers.js';
import {idParams, pageQuery, reason, revision, searchText} from '../inputs.js';
import {ownSpotViews, spotAnswer} from '../views.js';
import {readUserWithHistory, UserWithHistory} from './users.js';

const review = record({
  spot: OwnSpot,
  check: record({
    validChars: count,
    missing: z.array(text),
    canSubmit: z.boolean(),
    enoughCharacters: z.boolean(),
    distinctPhotos: count,
    enoughPhotos: z.boolean(),
    duplicatePhotoIds: z.array(id),
    galleryPhotoIds: z.array(id),
    rewardEligible: z.boolean(),
  }),
  author: UserWithHistory,
  nearby: z.array(
    OwnSpot.pick({id: true, lat: true, lng: true, addressText: true, status: true}).extend({
      metres: count,
    }),
  ),
  queue: record({previousId: id.nullable(), nextId: id.nullable()}),
});

const decision = (action, flow, {summary, body}) => ({
  call: `POST /moderation/spots/:id/${action}`,
  summary,
  access: 'moderator',
  params: idParams,
  body,
  answer: record({spot: OwnSpot}),
  handle: async (request, context) =>
    spotAnswer(context, await flow(context, request.moderator, request.params.id, request.body)),
});

export const reviewRoutes = [
  {
    call: 'GET /moderation/spots',
    summary: 'Submitted spots: pending ones oldest first, others newest first',
    access: 'moderator',
    query: pageQuery.extend({
      status: z.enum(MODERATED_STATUSES).optional(),
      authorId: idSchema.optional(),
      search: searchText,
    }),
    answer: pageOf(OwnSpot.extend({authorName: text})),
    async handle({query}, context) {
      const page = await pageOfSpots(context.pool, query);
      return {...page, items: await ownSpotViews(context, page.items)};
    },
  },
  {
    call: 'GET /moderation/spots/:id',
    summary: 'A submitted spot, with what its review needs',
    access: 'moderator',
    params: idParams,
    answer: review,
    async handle({params}, context) {
      const [stored] = await getModeratedSpots(context.pool, [params.id]);
      const [{spot}, author, nearby, queue] = await Promise.all([
        spotAnswer(context, found(stored)),
        readUserWithHistory(context.pool, stored.authorId),
        findNeighbours(context.pool, stored),
        getQueueNeighbours(context.pool, stored),
      ]);
      return {spot, check: checkSubmission(spot), author, nearby, queue};
    },
  },
  {
    call: 'POST /moderation/spots/:id/approve',
    summary: 'Publish a pending spot, and grant its reward if it is eligible',
    access: 'moderator',
    params: idParams,
    body: z.object({revision}),
    answer: record({spot: OwnSpot, reward: Entitlement.nullable()}),
    async handle({moderator, params, body}, context) {
      const {spot, reward} = await approveSpot(context, moderator, params.id, body);
      return {...(await spotAnswer(context, spot)), reward};
    },
  },
  decision('reject', rejectSpot, {
    summary: 'Reject a pending spot, with a reason for its author',
    body: z.object({revision, reason}),
  }),
  decision('hide', hideSpot, {
    summary: 'Take a published spot off the map',
    body: z.object({reason}),
  }),
  decision('unhide', unhideSpot, {summary: 'Publish a hidden spot again. It grants nothing'}),
];
