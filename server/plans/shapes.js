import * as z from 'zod';
import { time } from '../http/shapes.js';

export const planShape = z.object({
  id: z.guid(),
  projectId: z.guid(),
  name: z.string(),
  imageUrl: z.string(),
  thumbnailUrl: z.string(),
  overlayUrl: z.string(),
  width: z.int(),
  height: z.int(),
  swLat: z.number(),
  swLng: z.number(),
  neLat: z.number(),
  neLng: z.number(),
  opacity: z.number(),
  uploadedBy: z.guid(),
  createdAt: time,
});
