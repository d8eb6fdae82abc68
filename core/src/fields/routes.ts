import { z } from 'zod';

import { idParamsSchema, type RouteTable } from '../api/route';
import { fieldBatchSchema } from './field-batch';
import { fieldSchema, fieldUpdateSchema, newFieldSchema, newSeasonSchema } from './schemas';

export const fieldRoutes = {
  createField: {
    method: 'POST',
    path: '/fields',
    summary: 'Adds a field. A repeat with the same id updates that field',
    access: 'producer',
    body: newFieldSchema,
    response: { kind: 'json', schema: fieldSchema, status: 201 },
  },
  createFields: {
    method: 'POST',
    path: '/fields/batch',
    summary: 'Adds all the given fields or none. A repeat with the same ids updates those fields',
    access: 'producer',
    body: fieldBatchSchema,
    timeoutMs: 60_000,
    response: { kind: 'json', schema: z.array(fieldSchema), status: 201 },
  },
  updateField: {
    method: 'PATCH',
    path: '/fields/:id',
    summary: 'Changes the given properties of a field and its current season',
    access: 'producer',
    params: idParamsSchema,
    body: fieldUpdateSchema,
    response: { kind: 'json', schema: fieldSchema },
  },
  startSeason: {
    method: 'POST',
    path: '/fields/:id/seasons',
    summary: 'Starts a new season and keeps the previous one. Safe to repeat',
    access: 'producer',
    params: idParamsSchema,
    body: newSeasonSchema,
    response: { kind: 'json', schema: fieldSchema },
  },
  deleteField: {
    method: 'DELETE',
    path: '/fields/:id',
    summary: 'Deletes a field with all its records, and reverses their points',
    access: 'producer',
    params: idParamsSchema,
    response: { kind: 'empty', status: 204 },
  },
} as const satisfies RouteTable;
