// GET  /moderation/users, and /:id         a moderator
// POST /moderation/users/:id/ban, /unban   a moderator
import {z} from 'zod';
import {countSpotsOfAuthor, MODERATED_STATUSES} from '../../db/spotStore.js';
import {getUser, pageOfUsers} from '../../db/userStore.js';
import {found} from '../../errors.js';
import {setBan} from '../../flows/review.js';
import {count, pageOf, record, User} from '../answers.js';
import {flag, idParams, pageQuery, reason, searchText} from '../inputs.js';

export const UserWithHistory = User.extend({history: z.record(z.enum(MODERATED_STATUSES), count)});

export const readUserWithHistory = async (pool, id) => ({
  ...found(await getUser(pool, id)),
  history: await countSpotsOfAuthor(pool, id, MODERATED_STATUSES),
});

export const userRoutes = [
  {
    call: 'GET /moderation/users',
    summary: 'Users, newest first, searched by name or id',
    access: 'moderator',
    query: pageQuery.extend({search: searchText, banned: flag.optional()}),
    answer: pageOf(User.extend({approved: count, rejected: count, reports: count})),
    handle: ({query}, {pool}) => pageOfUsers(pool, query),
  },
  {
    call: 'GET /moderation/users/:id',
    summary: 'A user, with how their spots fared',
    access: 'moderator',
    params: idParams,
    answer: record({user: UserWithHistory}),
    handle: async ({params}, {pool}) => ({user: await readUserWithHistory(pool, params.id)}),
  },
  {
    call: 'POST /moderation/users/:id/ban',
    summary: 'Ban a user from submitting and reporting, and reject their pending spots',
    access: 'moderator',
    params: idParams,
    body: z.object({reason}),
    answer: record({user: User}),
    handle: async ({moderator, params, body}, context) => ({
      user: await setBan(context, moderator, params.id, {banned: true, reason: body.reason}),
    }),
  },
  {
    call: 'POST /moderation/users/:id/unban',
    summary: 'Lift a ban',
    access: 'moderator',
    params: idParams,
    answer: record({user: User}),
    handle: async ({moderator, params}, context) => ({
      user: await setBan(context, moderator, params.id, {banned: false}),
    }),
  },
];
