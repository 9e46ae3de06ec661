// GET  /moderation/reports                        a moderator
// POST /moderation/reports/:id/apply, /dismiss    a moderator
import {idSchema, spotChangesSchema} from '@kerbsight/rules';
import {z} from 'zod';
import {pageOfReports} from '../../db/reportStore.js';
import {getModeratedSpots} from '../../db/spotStore.js';
import {applyReport, dismissReport} from '../../flows/reports.js';
import {OwnSpot, pageOf, record, Report, text} from '../answers.js';
import {idParams, pageQuery, reason, revision} from '../inputs.js';
import {ownSpotViews} from '../views.js';

export const reportQueueRoutes = [
  {
    call: 'GET /moderation/reports',
    summary: 'Reports and corrections with their spots: open ones oldest first',
    access: 'moderator',
    query: pageQuery.extend({
      status: Report.shape.status.default('open'),
      spotId: idSchema.optional(),
    }),
    answer: pageOf(Report.extend({userName: text, spot: OwnSpot})),
    async handle({query}, context) {
      const page = await pageOfReports(context.pool, query);
      const spotIds = page.items.map(report => report.spotId);
      const spots = await ownSpotViews(context, await getModeratedSpots(context.pool, spotIds));
      // A spot deleted between the two reads takes its reports along.
      const items = page.items.flatMap(report =>
        spots.filter(spot => spot.id === report.spotId).map(spot => ({...report, spot})),
      );
      return {...page, items};
    },
  },
  {
    call: 'POST /moderation/reports/:id/apply',
    summary: 'Resolve a report, correcting or hiding its spot in the same step',
    access: 'moderator',
    params: idParams,
    body: z.object({
      revision,
      changes: spotChangesSchema.default({}),
      hideReason: reason.optional(),
    }),
    answer: record({report: Report}),
    handle: async ({moderator, params, body}, context) => ({
      report: await applyReport(context, moderator, params.id, body),
    }),
  },
  {
    call: 'POST /moderation/reports/:id/dismiss',
    summary: 'Close a report and leave its spot as it is',
    access: 'moderator',
    params: idParams,
    answer: record({report: Report}),
    handle: async ({moderator, params}, context) => ({
      report: await dismissReport(context, moderator, params.id),
    }),
  },
];
