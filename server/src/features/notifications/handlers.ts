import type { notificationRoutes } from '@farm/core/notifications/routes';

import type { Handlers } from '../../http/handlers';
import type { Services } from '../../services';
import { countUnread, listNotifications, markRead } from './inbox';
import { readPushToggles, savePushToggles } from './push-toggles';
import { registerPushToken } from './push-tokens';

export function createNotificationHandlers({
  db,
}: Pick<Services, 'db'>): Handlers<typeof notificationRoutes> {
  return {
    listNotifications: ({ caller, query }) => listNotifications(db, caller.ownerId, query),

    getUnreadCount: ({ caller }) => countUnread(db, caller.ownerId),

    markNotificationsRead: async ({ caller, body }) => {
      await markRead(db, caller.ownerId, body);
      return countUnread(db, caller.ownerId);
    },

    getPushToggles: ({ caller }) => readPushToggles(db, caller.ownerId),

    updatePushToggles: async ({ caller, body }) => {
      await savePushToggles(db, caller.ownerId, body);
      return readPushToggles(db, caller.ownerId);
    },

    registerPushToken: ({ caller, body }) => registerPushToken(db, caller.sessionId, body.token),
  };
}
