import * as z from 'zod';
import { ACTIONS } from '../../domain/moves.js';
import { PRIORITIES } from '../../domain/priorities.js';
import { STATUSES } from '../../domain/statuses.js';
import { time } from '../http/shapes.js';

const id = z.guid();
const status = z.enum(STATUSES);

export const receiptShape = z.object({
  emailedAt: time.nullable(),
  deliveredAt: time.nullable(),
  seenAt: time.nullable(),
});

export const ticketShape = z.object({
  id,
  projectId: id,
  number: z.int(),
  title: z.string(),
  description: z.string(),
  priority: z.enum(PRIORITIES),
  lat: z.number(),
  lng: z.number(),
  planId: id.nullable(),
  creatorId: id,
  assigneeId: id.nullable(),
  assigneeRemoved: z.boolean(),
  status,
  dueDate: z.iso.date().nullable(),
  createdAt: time,
  updatedAt: time,
  sentAt: time.nullable(),
  completedAt: time.nullable(),
  version: z.int(),
  round: z.int(),
  receipt: receiptShape.nullable(),
  coverPhotoId: id.nullable(),
  photoCount: z.int(),
  commentCount: z.int(),
  seq: z.int(),
});

const eventShape = z.object({
  id,
  ticketId: id,
  actorId: id,
  action: z.enum([...ACTIONS, 'edit']),
  fromStatus: status,
  toStatus: status,
  assigneeId: id.nullable(),
  round: z.int(),
  note: z.string().nullable(),
  changedFields: z.array(z.string()),
  at: time,
});

export const commentShape = z.object({ id, ticketId: id, authorId: id, text: z.string(), at: time });

export const photoShape = z.object({
  id,
  ticketId: id,
  kind: z.enum(['issue', 'completion']),
  round: z.int(),
  takenAt: time.nullable(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  width: z.int(),
  height: z.int(),
  uploadedBy: id,
  uploadedAt: time,
  url: z.string(),
  thumbnailUrl: z.string(),
});

export const fullTicketShape = ticketShape.extend({
  photos: z.array(photoShape),
  events: z.array(eventShape),
  comments: z.array(commentShape),
});
