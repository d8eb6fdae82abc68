import { pageQuerySchema, type RouteTable } from '../api/route';
import {
  markReadSchema,
  notificationSchema,
  pushTogglesSchema,
  pushTogglesUpdateSchema,
  pushTokenSchema,
  unreadCountSchema,
} from './schemas';

export const notificationRoutes = {
  listNotifications: {
    method: 'GET',
    path: '/notifications',
    summary: "Lists the last 90 days' notifications, in the profile's language",
    access: 'producer',
    query: pageQuerySchema,
    response: { kind: 'page', itemSchema: notificationSchema },
  },
  getUnreadCount: {
    method: 'GET',
    path: '/notifications/unread',
    summary: "Counts the unread notifications. A day's alerts of one hazard count once",
    access: 'producer',
    response: { kind: 'json', schema: unreadCountSchema },
  },
  markNotificationsRead: {
    method: 'POST',
    path: '/notifications/read',
    summary: 'Marks the given notifications, or all, as read. Unknown ids are ignored',
    access: 'producer',
    body: markReadSchema,
    response: { kind: 'json', schema: unreadCountSchema },
  },
  getPushToggles: {
    method: 'GET',
    path: '/notifications/toggles',
    summary: 'Tells which kinds of notification are pushed',
    access: 'producer',
    response: { kind: 'json', schema: pushTogglesSchema },
  },
  updatePushToggles: {
    method: 'PATCH',
    path: '/notifications/toggles',
    summary: 'Turns the pushes of the given kinds on or off',
    access: 'producer',
    body: pushTogglesUpdateSchema,
    response: { kind: 'json', schema: pushTogglesSchema },
  },
  registerPushToken: {
    method: 'PUT',
    path: '/notifications/push-token',
    summary: "Sets this session's push token, and takes it from any other session",
    access: 'producer',
    body: pushTokenSchema,
    response: { kind: 'empty', status: 204 },
  },
} as const satisfies RouteTable;
