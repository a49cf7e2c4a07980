export const PRIORITY_LABELS = { low: 'Low', normal: 'Normal', urgent: 'Urgent' };

/** From least to most pressing. */
export const PRIORITIES = Object.keys(PRIORITY_LABELS);

const NO_DUE_DATE = '9999-99-99';

/** Sorts the most pressing first: by priority, then by due date, with undated tickets last. */
export function byUrgency(a, b) {
  const [dueA, dueB] = [a.dueDate ?? NO_DUE_DATE, b.dueDate ?? NO_DUE_DATE];
  return PRIORITIES.indexOf(b.priority) - PRIORITIES.indexOf(a.priority) || (dueA > dueB) - (dueA < dueB);
}
