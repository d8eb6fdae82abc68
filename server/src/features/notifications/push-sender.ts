import type { NotificationKind, PushData } from '@farm/core/notifications/schemas';

export const MAX_PUSHES_PER_REQUEST = 100;
export const MAX_PUSHES_PER_SECOND = 600;
export const MAX_RECEIPTS_PER_REQUEST = 1000;

export interface PushMessage {
  token: string;
  kind: NotificationKind;
  title: string;
  body: string;
  data: PushData;
}

/** `deadToken`: the app is no longer installed. `deferred`: the same push may be accepted later. */
export interface PushFailure {
  status: 'deadToken' | 'deferred' | 'rejected';
  errorCode: string;
}

export type PushTicket = { status: 'accepted'; id: string } | PushFailure;

export type PushReceipt = { status: 'delivered' } | PushFailure;

export interface PushSender {
  /** One ticket for each message, in order. Throws when the request as a whole fails. */
  sendPushes: (messages: PushMessage[]) => Promise<PushTicket[]>;
  /** Receipts by ticket id. One that is not ready yet is absent. */
  fetchReceipts: (ticketIds: string[]) => Promise<Map<string, PushReceipt>>;
}
