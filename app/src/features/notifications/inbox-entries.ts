import type { Notification } from '@farm/core/notifications/schemas';

/** One row of the inbox: a day's alerts of one hazard, or any other single notification. */
export interface InboxEntry {
  key: string;
  newest: Notification;
  notifications: Notification[];
  unreadIds: string[];
}

/** `notifications` and the result are both newest first. */
export function groupNotifications(notifications: Notification[]): InboxEntry[] {
  const entries = new Map<string, InboxEntry>();
  for (const notification of notifications) {
    const { id, alert, read } = notification;
    const key = alert ? `${alert.day}/${alert.hazard}` : id;
    const entry = entries.get(key) ?? {
      key,
      newest: notification,
      notifications: [],
      unreadIds: [],
    };
    entry.notifications.push(notification);
    if (!read) entry.unreadIds.push(id);
    entries.set(key, entry);
  }
  return [...entries.values()];
}
