// GET /moderation/backlog, /totals, /rewards, /log   a moderator
import {idSchema} from '@kerbsight/rules';
import {pageOfRewards} from '../../db/entitlementStore.js';
import {pageOfLog} from '../../db/logStore.js';
import {getBacklog, getTotals} from '../../db/statsStore.js';
import {count, date, Entitlement, id, pageOf, record, text} from '../answers.js';
import {pageQuery} from '../inputs.js';

export const overviewRoutes = [
  {
    call: 'GET /moderation/backlog',
    summary: 'What waits for a moderator',
    access: 'moderator',
    answer: record({pendingSpots: count, oldestPendingAt: date.nullable(), openReports: count}),
    handle: (_request, {pool}) => getBacklog(pool),
  },
  {
    call: 'GET /moderation/totals',
    summary: 'The size of the map and its community',
    access: 'moderator',
    answer: record({
      approvedSpots: count,
      hiddenSpots: count,
      users: count,
      bannedUsers: count,
      rewards: count,
    }),
    handle: (_request, {pool}) => getTotals(pool),
  },
  {
    call: 'GET /moderation/rewards',
    summary: 'The rewards granted, newest first',
    access: 'moderator',
    query: pageQuery,
    answer: pageOf(Entitlement.extend({createdAt: date, userName: text, spotAddress: text})),
    handle: ({query}, {pool}) => pageOfRewards(pool, query),
  },
  {
    call: 'GET /moderation/log',
    summary: 'Who did what, newest first',
    access: 'moderator',
    query: pageQuery.extend({spotId: idSchema.optional(), userId: idSchema.optional()}),
    answer: pageOf(
      record({
        id: count,
        action: text,
        note: text.nullable(),
        createdAt: date,
        moderatorName: text,
        spotId: id.nullable(),
        spotAddress: text.nullable(),
        userId: id.nullable(),
        userName: text.nullable(),
      }),
    ),
    handle: ({query}, {pool}) => pageOfLog(pool, query),
  },
];
