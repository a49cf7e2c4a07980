import * as z from 'zod';
import { ALERT_KINDS } from '../../domain/alerts.js';
import { id } from '../../domain/inputs/fields.js';
import { PRIORITIES } from '../../domain/priorities.js';
import { pageQuery } from '../database/paging.js';
import { listOf, nothing, time } from '../http/shapes.js';
import { receiptShape } from '../tickets/shapes.js';
import { pageOfAlerts } from './queries.js';
import { markSeen } from './receipts.js';

const alertShape = receiptShape.extend({
  id: z.guid(),
  kind: z.enum(ALERT_KINDS),
  ticketId: z.guid(),
  projectId: z.guid(),
  at: time,
  actorName: z.string(),
  projectName: z.string(),
  ticketNumber: z.int(),
  title: z.string(),
  priority: z.enum(PRIORITIES),
  note: z.string().nullable(),
});

export async function alertRoutes(app) {
  app.get(
    '/alerts',
    {
      schema: {
        summary: 'List your alerts, newest first',
        querystring: pageQuery,
        response: { 200: listOf(alertShape) },
      },
    },
    (request) => pageOfAlerts(app.db, request.user.id, request.query),
  );

  app.post(
    '/alerts/seen',
    {
      schema: {
        summary: "Mark one ticket's alerts as seen, or all",
        body: z.object({ ticketId: id('The ticket').optional() }),
        response: { 200: nothing },
      },
    },
    async (request) => {
      await markSeen(app, request.user.id, request.body.ticketId);
      // That took a write per project. This one keeps the key, so that a repeat leaves newer alerts unread.
      return request.write(async () => {});
    },
  );
}
