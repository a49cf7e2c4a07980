import { planChangeInput, planInput } from '../../domain/inputs/plan.js';
import { LIMITS } from '../../domain/limits.js';
import { canManage } from '../../domain/roles.js';
import { pageQuery } from '../database/paging.js';
import { sendFile } from '../files/send-file.js';
import { acceptUploads, uploadHandler } from '../files/upload.js';
import { inProject, onRecord } from '../http/guards.js';
import { listOf, nothing } from '../http/shapes.js';
import { addPlan, changePlan, deletePlan } from './plans.js';
import { findPlan, pageOfPlans } from './queries.js';
import { planShape } from './shapes.js';

const PICTURES = {
  image: 'A site plan, as an opaque PNG',
  overlay: 'A site plan, as a PNG with its opacity',
  thumbnail: "A site plan's thumbnail, as a PNG",
};

const onPlan = (may) => onRecord('plan', findPlan, may);

// Each of these requests can take seconds of processor time.
const config = { rateLimit: { max: 60, timeWindow: '1 minute' } };

export async function planRoutes(app) {
  await acceptUploads(app);
  const storage = (request) => ({ files: app.files, write: (work) => request.write(work) });

  app.get(
    '/projects/:id/plans',
    {
      onRequest: inProject(),
      schema: { summary: "A project's site plans", querystring: pageQuery, response: { 200: listOf(planShape) } },
    },
    (request) => pageOfPlans(app.db, request.member.projectId, request.query),
  );

  app.post(
    '/projects/:id/plans',
    {
      onRequest: inProject(canManage),
      config,
      schema: { summary: 'Add a site plan', form: planInput, response: { 200: planShape } },
    },
    uploadHandler({ thing: 'plan', schema: planInput, maxBytes: LIMITS.planBytes }, (request, upload) =>
      addPlan(storage(request), upload),
    ),
  );

  app.patch(
    '/plans/:id',
    {
      onRequest: onPlan(canManage),
      config,
      schema: { summary: 'Rename or align a site plan', body: planChangeInput, response: { 200: planShape } },
    },
    (request) => changePlan(storage(request), request.record, request.body),
  );

  app.delete(
    '/plans/:id',
    { onRequest: onPlan(canManage), schema: { summary: 'Delete a site plan', response: { 200: nothing } } },
    (request) => deletePlan(storage(request), request.record.id),
  );

  for (const [picture, summary] of Object.entries(PICTURES)) {
    app.get(`/plans/:id/${picture}`, { onRequest: onPlan(), schema: { summary } }, (request, reply) =>
      sendFile(request, reply, request.record[`${picture}Key`]),
    );
  }
}
