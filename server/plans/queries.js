import { readPage } from '../database/paging.js';
import { preparedRow } from '../database/prepared.js';

const plansOf = (db, projectId) => db.selectFrom('plans').selectAll().where('projectId', '=', projectId);

/** The overlay's address changes with its file, so that no phone shows a kept copy of the old one. */
export const presentPlan = ({ imageKey, overlayKey, thumbnailKey, ...plan }) => ({
  ...plan,
  imageUrl: `/plans/${plan.id}/image`,
  thumbnailUrl: `/plans/${plan.id}/thumbnail`,
  overlayUrl: `/plans/${plan.id}/overlay?v=${overlayKey}`,
});

export const pageOfPlans = (db, projectId, page) => readPage(plansOf(db, projectId), page, { present: presentPlan });

export const findPlan = (db, id) => db.selectFrom('plans').selectAll().where('id', '=', id).executeTakeFirst();

export const newestPlan = (db, projectId) => plansOf(db, projectId).orderBy('id', 'desc').limit(1).executeTakeFirst();

export const insertPlan = (db, plan) => db.insertInto('plans').values(plan).execute();

export const updatePlan = (db, plan) => db.updateTable('plans').set(plan).where('id', '=', plan.id).execute();

export const deletePlanRecord = (db, id) => db.deleteFrom('plans').where('id', '=', id).execute();

export const findPlanOwner = preparedRow((db, $) =>
  db.selectFrom('plans').select('projectId').where('id', '=', $.planId),
);
