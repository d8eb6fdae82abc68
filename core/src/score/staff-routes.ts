import { z } from 'zod';

import { idParamsSchema, type RouteTable } from '../api/route';
import { benefitInputSchema, staffBenefitSchema } from './schemas';

export const staffBenefitRoutes = {
  listAllBenefits: {
    method: 'GET',
    path: '/staff/api/benefits',
    summary: 'The benefits of every tier, lowest tier first',
    access: 'editor',
    response: { kind: 'json', schema: z.array(staffBenefitSchema) },
  },
  getBenefit: {
    method: 'GET',
    path: '/staff/api/benefits/:id',
    summary: 'One benefit',
    access: 'editor',
    params: idParamsSchema,
    response: { kind: 'json', schema: staffBenefitSchema },
  },
  createBenefit: {
    method: 'POST',
    path: '/staff/api/benefits',
    summary: 'Creates a benefit',
    access: 'editor',
    body: benefitInputSchema,
    response: { kind: 'json', schema: staffBenefitSchema, status: 201 },
  },
  updateBenefit: {
    method: 'PUT',
    path: '/staff/api/benefits/:id',
    summary: 'Replaces a benefit that is still at `version`',
    access: 'editor',
    params: idParamsSchema,
    body: benefitInputSchema.safeExtend({ version: z.int32() }),
    response: { kind: 'json', schema: staffBenefitSchema },
  },
  deleteBenefit: {
    method: 'DELETE',
    path: '/staff/api/benefits/:id',
    summary: 'Deletes a benefit',
    access: 'editor',
    params: idParamsSchema,
    response: { kind: 'empty', status: 204 },
  },
} as const satisfies RouteTable;
