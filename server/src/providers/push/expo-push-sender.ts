import { maxBy } from 'es-toolkit';
import { request } from 'undici';
import { z } from 'zod';

import type {
  PushFailure,
  PushMessage,
  PushReceipt,
  PushSender,
  PushTicket,
} from '../../features/notifications/push-sender';
import type { Settings } from '../../settings';

const TIMEOUT_MS = 30_000;
const MIXED_PROJECTS_CODE = 'PUSH_TOO_MANY_EXPERIENCE_IDS';

const FAILURE_STATUSES = new Map<string, PushFailure['status']>([
  ['DeviceNotRegistered', 'deadToken'],
  ['MessageRateExceeded', 'deferred'],
]);

// Expo's error messages quote push tokens, so only the codes are read.
const failureSchema = z
  .object({
    status: z.literal('error'),
    details: z.object({ error: z.string().optional() }).nullish(),
  })
  .transform(({ details }): PushFailure => {
    const errorCode = details?.error ?? 'Unknown';
    return { status: FAILURE_STATUSES.get(errorCode) ?? 'rejected', errorCode };
  });

const ticketSchema = z
  .object({ status: z.literal('ok'), id: z.string() })
  .transform(({ id }): PushTicket => ({ status: 'accepted', id }))
  .or(failureSchema);

const receiptSchema = z
  .object({ status: z.literal('ok') })
  .transform((): PushReceipt => ({ status: 'delivered' }))
  .or(failureSchema);

const replySchema = z.object({
  data: z.unknown().optional(),
  errors: z.array(z.object({ code: z.string(), details: z.unknown().optional() })).default([]),
});

const tokensByProjectSchema = z.record(z.string(), z.array(z.string()));

type Reply = z.infer<typeof replySchema> & { statusCode: number };

export function createExpoPushSender(
  settings: Pick<Settings, 'EXPO_PUSH_URL' | 'EXPO_ACCESS_TOKEN'>,
): PushSender {
  const headers = {
    'content-type': 'application/json',
    authorization: settings.EXPO_ACCESS_TOKEN && `Bearer ${settings.EXPO_ACCESS_TOKEN}`,
  };

  async function postJson(operation: string, payload: unknown): Promise<Reply> {
    const { statusCode, body } = await request(
      `${settings.EXPO_PUSH_URL}/--/api/v2/push/${operation}`,
      {
        method: 'POST',
        headers,
        body: JSON.stringify(payload),
        signal: AbortSignal.timeout(TIMEOUT_MS),
      },
    );
    const json = await body.json().catch(() => {
      throw new Error(`Expo push service returned status ${statusCode} without valid JSON`);
    });
    return { statusCode, ...replySchema.parse(json) };
  }

  function postMessages(messages: PushMessage[]): Promise<Reply> {
    return postJson('send', messages.map(toExpoMessage));
  }

  /** One token of another Expo project fails a whole request, so such tokens are deferred. */
  async function sendToLargestProject(messages: PushMessage[], errorDetails: unknown) {
    const tokenGroups = Object.values(tokensByProjectSchema.parse(errorDetails));
    const tokens = new Set(maxBy(tokenGroups, (group) => group.length));
    const sentMessages = messages.filter(({ token }) => tokens.has(token));
    const tickets = parseTickets(await postMessages(sentMessages), sentMessages.length);
    const deferral: PushFailure = { status: 'deferred', errorCode: MIXED_PROJECTS_CODE };
    return messages.map((message) => tickets[sentMessages.indexOf(message)] ?? deferral);
  }

  return {
    sendPushes: async (messages) => {
      const reply = await postMessages(messages);
      const mixedProjectsError = reply.errors.find(({ code }) => code === MIXED_PROJECTS_CODE);
      return mixedProjectsError
        ? sendToLargestProject(messages, mixedProjectsError.details)
        : parseTickets(reply, messages.length);
    },
    fetchReceipts: async (ids) => {
      const data = getReplyData(await postJson('getReceipts', { ids }));
      return new Map(Object.entries(z.record(z.string(), receiptSchema).parse(data)));
    },
  };
}

function toExpoMessage({ token, kind, title, body, data }: PushMessage) {
  // At normal priority, a sleeping Android phone may show a push hours late.
  const priority = kind === 'campaign' ? 'normal' : 'high';
  return { to: token, title, body, data, channelId: kind, priority, sound: 'default' };
}

function parseTickets(reply: Reply, messageCount: number): PushTicket[] {
  return z.array(ticketSchema).length(messageCount).parse(getReplyData(reply));
}

function getReplyData({ statusCode, data, errors }: Reply): unknown {
  if (statusCode === 200 && data !== undefined) return data;
  const codes = errors.map(({ code }) => code).join(', ');
  throw new Error(`Expo push service returned status ${statusCode} with error codes [${codes}]`);
}
