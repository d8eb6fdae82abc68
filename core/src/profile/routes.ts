import type { RouteTable } from '../api/route';
import { profileSchema, profileUpdateSchema } from './schemas';

export const profileRoutes = {
  getProfile: {
    method: 'GET',
    path: '/me',
    summary: "The caller's profile",
    access: 'producer',
    response: { kind: 'json', schema: profileSchema },
  },
  updateProfile: {
    method: 'PATCH',
    path: '/me',
    summary: "Changes the given properties of the caller's profile",
    access: 'producer',
    body: profileUpdateSchema,
    response: { kind: 'json', schema: profileSchema },
  },
} as const satisfies RouteTable;
