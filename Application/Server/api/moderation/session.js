// POST /moderation/session   anyone, ten wrong tries in a quarter of an hour
import {filledTextSchema} from '@kerbsight/rules';
import {z} from 'zod';
import {signInModerator} from '../../auth/passwords.js';
import {id, record, text} from '../answers.js';

export const sessionRoutes = [
  {
    call: 'POST /moderation/session',
    summary: 'Sign in as a moderator, for twelve hours',
    access: 'anyone',
    limit: 'password',
    body: z.object({username: filledTextSchema(50), password: z.string().min(1).max(200)}),
    answer: record({token: text, moderator: record({id, username: text})}),
    handle: ({body}, context) => signInModerator(context, body),
  },
];
