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
  exportAccount: {
    method: 'GET',
    path: '/me/export',
    summary: "A ZIP archive of the caller's records and photos",
    access: 'recentProducer',
    response: { kind: 'file', contentType: 'application/zip' },
  },
  deleteAccount: {
    method: 'DELETE',
    path: '/me',
    summary: "Deletes the caller's account with all its records, photos and sessions",
    access: 'recentProducer',
    response: { kind: 'empty', status: 204 },
  },
} as const satisfies RouteTable;
