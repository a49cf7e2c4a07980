/** What a ticket has where its writer gave nothing. */
export const TICKET_DEFAULTS = { description: '', priority: 'normal', dueDate: null, assigneeId: null };

const orDefault = (fields, name) => fields[name] ?? TICKET_DEFAULTS[name];

/** A ticket as it begins, on the server and in the app's offline preview. Only the server numbers it. */
export const newDraft = (fields, { id, projectId, creatorId, at }) => ({
  id,
  projectId,
  number: null,
  title: fields.title,
  description: orDefault(fields, 'description'),
  priority: orDefault(fields, 'priority'),
  lat: fields.lat,
  lng: fields.lng,
  planId: fields.planId ?? null,
  creatorId,
  assigneeId: orDefault(fields, 'assigneeId'),
  assigneeRemoved: false,
  status: 'draft',
  dueDate: orDefault(fields, 'dueDate'),
  createdAt: at,
  updatedAt: at,
  sentAt: null,
  completedAt: null,
  version: 1,
  round: 1,
  receipt: null,
  coverPhotoId: null,
  photoCount: 0,
  commentCount: 0,
});
