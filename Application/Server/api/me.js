// GET    /me         a driver; 404 once the account is deleted
// DELETE /me         a driver
// GET    /me/spots   a driver
import {z} from 'zod';
import {getSpotsOfAuthor} from '../db/spotStore.js';
import {found} from '../errors.js';
import {deleteAccount} from '../flows/accounts.js';
import {OwnSpot, record, User} from './answers.js';
import {ownSpotViews} from './views.js';

export const meRoutes = [
  {
    call: 'GET /me',
    summary: 'The signed-in user, or 404 once deleted',
    access: 'driverToken',
    answer: record({user: User}),
    handle: ({user}) => ({user: found(user)}),
  },
  {
    call: 'DELETE /me',
    summary: 'Delete the account with its spots, photos, reports, rewards and quota',
    access: 'driver',
    handle: ({user}, context) => deleteAccount(context, user),
  },
  {
    call: 'GET /me/spots',
    summary: 'The user’s spots in every status, newest first',
    access: 'driver',
    answer: record({spots: z.array(OwnSpot)}),
    handle: async ({user}, context) => ({
      spots: await ownSpotViews(context, await getSpotsOfAuthor(context.pool, user.id)),
    }),
  },
];
