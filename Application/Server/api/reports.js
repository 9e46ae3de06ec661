// POST /reports   a driver who is not banned
import {reportSchema} from '@kerbsight/rules';
import {fileReport} from '../flows/reports.js';
import {record, Report} from './answers.js';
import {chosenId} from './inputs.js';

export const reportRoutes = [
  {
    call: 'POST /reports',
    summary: 'Report an approved spot, or suggest a correction to it',
    access: 'contributor',
    limit: 'report',
    body: reportSchema.extend({id: chosenId}),
    answer: record({report: Report}),
    statuses: {201: 'The new report', 200: 'The report that already has this id'},
    async handle({user, body, res}, context) {
      const {report, created} = await fileReport(context, user, body);
      res.status(created ? 201 : 200);
      return {report};
    },
  },
];
