// PUT /quota/:month   a driver
import {quotaSchema} from '@kerbsight/rules';
import {z} from 'zod';
import {raiseQuota} from '../db/quotaStore.js';
import {asUser} from '../flows/locks.js';
import {count, record, text} from './answers.js';

export const quotaRoutes = [
  {
    call: 'PUT /quota/:month',
    summary: 'Send the device’s uses of a month and get the larger of that and the account’s',
    access: 'driver',
    params: z.object({month: z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/)}),
    body: quotaSchema,
    answer: record({month: text, used: count}),
    handle: ({user, params, body}, {pool}) =>
      asUser(pool, user, db => raiseQuota(db, {...body, userId: user.id, month: params.month})),
  },
];
