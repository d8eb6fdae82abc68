import {
  binaryBodySchema,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
  type RouteTable,
} from '../api/route';
import { MAX_PHOTO_BYTES } from './photo-limits';
import { activitySchema, activityWriteSchema } from './schemas';

const photoParamsSchema = idParamsSchema.extend({ photoId: idSchema });

export const activityRoutes = {
  listActivities: {
    method: 'GET',
    path: '/fields/:id/activities',
    summary: "Lists a field's activities, newest first by date, then by entry time and id",
    access: 'producer',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: { kind: 'page', itemSchema: activitySchema },
  },
  saveActivity: {
    method: 'PUT',
    path: '/activities/:id',
    summary: "Creates or replaces the activity with the client's id. Safe to repeat",
    access: 'producer',
    params: idParamsSchema,
    body: activityWriteSchema,
    response: { kind: 'json', schema: activitySchema },
  },
  deleteActivity: {
    method: 'DELETE',
    path: '/activities/:id',
    summary: 'Deletes an activity permanently, also one that has not arrived yet. Safe to repeat',
    access: 'producer',
    params: idParamsSchema,
    response: { kind: 'empty', status: 204 },
  },
  saveActivityPhoto: {
    method: 'PUT',
    path: '/activities/:id/photos/:photoId',
    summary: "Makes a JPEG, PNG or WebP file the activity's photo. Each photoId is applied once",
    access: 'producer',
    params: photoParamsSchema,
    body: binaryBodySchema,
    upload: { maxBytes: MAX_PHOTO_BYTES, tooLargeCode: 'photoTooLarge' },
    response: { kind: 'json', schema: activitySchema },
  },
  getActivityPhoto: {
    method: 'GET',
    path: '/activities/:id/photos/:photoId',
    summary: "An activity's photo, upright and without metadata",
    access: 'producer',
    params: photoParamsSchema,
    response: { kind: 'file', contentType: 'image/jpeg' },
  },
  deleteActivityPhoto: {
    method: 'DELETE',
    path: '/activities/:id/photos/:photoId',
    summary: 'Removes this photo from the activity, and leaves any other. Safe to repeat',
    access: 'producer',
    params: photoParamsSchema,
    response: { kind: 'json', schema: activitySchema },
  },
} as const satisfies RouteTable;
