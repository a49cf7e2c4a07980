// Runs in a worker thread, and holds an answerer for each project that was asked about lately.
import { randomUUID } from 'node:crypto';
import { LRUCache } from 'lru-cache';
import { createAnswerer } from './answerer/index.js';
import { IDLE_MS, PROJECTS_KEPT } from './limits.js';

const projects = new LRUCache({ max: PROJECTS_KEPT, ttl: IDLE_MS, ttlAutopurge: true, updateAgeOnGet: true });

/** Says how far the project's answerer has read the feed. Its `copy` ties the calls that follow to this very one. */
export function open({ projectId }) {
  const project = projects.get(projectId) ?? { answerer: createAnswerer(), copy: randomUUID(), position: 0 };
  projects.set(projectId, project);
  return { copy: project.copy, position: project.position };
}

function opened({ projectId, copy }) {
  const project = projects.get(projectId);
  if (project?.copy !== copy) throw new Error("The project's answerer was dropped while it was in use.");
  return project;
}

export function update({ changes, ...which }) {
  opened(which).answerer.update(changes);
}

/** Ends a catch-up. `position` is how far the updates before this call reached. */
export function settle({ position, people, name, ...which }) {
  const project = opened(which);
  const names = JSON.stringify([name, people]);
  if (names !== project.names) project.answerer.update({ name, people });
  Object.assign(project, { position, names });
}

export function answer({ question, options, emailsToRank, ...state }) {
  settle(state);
  const project = opened(state);
  return {
    answer: project.answerer.answer(question, options),
    bestEmailIds: emailsToRank ? project.answerer.rankEmails(question).slice(0, emailsToRank) : [],
  };
}

export function forget({ projectId }) {
  projects.delete(projectId);
}
