// GET /health   anyone
import {z} from 'zod';
import {record} from './answers.js';

export const healthRoutes = [
  {
    call: 'GET /health',
    summary: 'Whether this process can reach its database',
    access: 'anyone',
    answer: record({status: z.literal('ok')}),
    async handle(_request, {pool}) {
      await pool.query('SELECT 1');
      return {status: 'ok'};
    },
  },
];
