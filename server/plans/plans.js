// In each of these, `write` runs a write as a manager of the plan's project.
import { newId } from '../database/ids.js';
import { refuse } from '../http/refusals.js';
import { announceProject } from '../projects/announce.js';
import { updateProject } from '../projects/queries.js';
import { deletePlanRecord, findPlan, insertPlan, newestPlan, presentPlan, updatePlan } from './queries.js';

const png = (bytes) => ({ bytes, extension: 'png' });

async function loadPlan(tx, id) {
  const plan = await findPlan(tx.db, id);
  if (!plan) throw refuse.notFound('plan');
  return plan;
}

export async function addPlan({ files, write }, { bytes, ...fields }) {
  const { bakeOverlay, preparePlan } = await import('./plan-images.js');
  const { image, thumbnail, ...size } = await preparePlan(bytes);
  const overlay = await bakeOverlay(image, fields.opacity);
  return files.add({ imageKey: png(image), overlayKey: png(overlay), thumbnailKey: png(thumbnail) }, (holdFiles) =>
    write(async (tx) => {
      const origin = { projectId: tx.project.id, uploadedBy: tx.member.userId, createdAt: tx.now };
      const plan = { id: newId(), ...fields, ...size, ...origin, ...(await holdFiles(tx)) };
      await insertPlan(tx.db, plan);
      if (!tx.project.activePlanId) await updateProject(tx.db, tx.project.id, { activePlanId: plan.id });
      announceProject(tx);
      return presentPlan(plan);
    }),
  );
}

export async function changePlan({ files, write }, known, { opacity = known.opacity, ...changes }) {
  const save = (holdOverlay) =>
    write(async (tx) => {
      const before = await loadPlan(tx, known.id);
      const plan = { ...before, ...changes, ...(holdOverlay && { opacity, ...(await holdOverlay(tx)) }) };
      if (holdOverlay) await files.release(tx, [before.overlayKey]);
      await updatePlan(tx.db, plan);
      announceProject(tx);
      return presentPlan(plan);
    });
  if (opacity === known.opacity) return save();

  const { bakeOverlay } = await import('./plan-images.js');
  return files.add({ overlayKey: png(await bakeOverlay(await files.read(known.imageKey), opacity)) }, save);
}

/** Where it was the active plan, the newest of the rest takes its place. Tickets keep their pins. */
export const deletePlan = ({ files, write }, id) =>
  write(async (tx) => {
    const { imageKey, overlayKey, thumbnailKey } = await loadPlan(tx, id);
    await deletePlanRecord(tx.db, id);
    await files.release(tx, [imageKey, overlayKey, thumbnailKey]);
    if (tx.project.activePlanId === id) {
      const next = await newestPlan(tx.db, tx.project.id);
      await updateProject(tx.db, tx.project.id, { activePlanId: next?.id ?? null });
    }
    announceProject(tx);
  });
