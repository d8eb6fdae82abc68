import { randomUUID } from 'node:crypto';

import type { FastifyReply } from 'fastify';
import { z } from 'zod';

import type { MessageListener } from '../caught-message';
import { startHttpStandIn } from '../http-stand-in';

const MAX_MESSAGE_COUNT = 100;
const MAX_RECEIPT_COUNT = 1000;
const MAX_MESSAGE_BYTES = 4096;
const DEFAULT_PROJECT = '@bank/farm';

const messageSchema = z.looseObject({ to: z.string(), title: z.string(), body: z.string() });
const receiptRequestSchema = z.object({ ids: z.array(z.string()) });

type Message = z.infer<typeof messageSchema>;

/** How the service treats a token. By default it accepts and delivers every message. */
interface TokenBehavior {
  ticketError?: string;
  receiptError?: string;
  isReceiptPending?: boolean;
  project?: string;
}

/** Speaks Expo's push API, with an access token required. */
export async function startPushStandIn(onMessage: MessageListener) {
  const accessToken = randomUUID();
  const behaviorsByToken = new Map<string, TokenBehavior>();
  const messagesByTicketId = new Map<string, Message>();

  function issueTicket(message: Message) {
    const isTooBig = Buffer.byteLength(JSON.stringify(message)) > MAX_MESSAGE_BYTES;
    const error = isTooBig ? 'MessageTooBig' : behaviorsByToken.get(message.to)?.ticketError;
    if (error) return buildFailure(message.to, error);
    const id = randomUUID();
    messagesByTicketId.set(id, message);
    onMessage({ channel: 'push', to: message.to, text: `${message.title}\n${message.body}` });
    return { status: 'ok', id };
  }

  function findReceipt(ticketId: string) {
    const token = messagesByTicketId.get(ticketId)?.to;
    if (!token) return undefined;
    const { receiptError, isReceiptPending } = behaviorsByToken.get(token) ?? {};
    if (isReceiptPending) return undefined;
    return receiptError ? buildFailure(token, receiptError) : { status: 'ok' };
  }

  function groupTokensByProject(messages: Message[]) {
    const tokensByProject: Record<string, string[]> = {};
    for (const { to } of messages) {
      (tokensByProject[behaviorsByToken.get(to)?.project ?? DEFAULT_PROJECT] ??= []).push(to);
    }
    return tokensByProject;
  }

  const standIn = await startHttpStandIn((server) => {
    server.addHook('preHandler', async ({ headers }, reply) => {
      if (headers.authorization !== `Bearer ${accessToken}`)
        await sendError(reply, 401, 'UNAUTHORIZED');
    });
    server.post('/--/api/v2/push/send', ({ body }, reply) => {
      const messages = z.array(messageSchema).parse(body);
      if (messages.length > MAX_MESSAGE_COUNT) {
        return sendError(reply, 400, 'PUSH_TOO_MANY_NOTIFICATIONS');
      }
      const tokensByProject = groupTokensByProject(messages);
      if (Object.keys(tokensByProject).length > 1) {
        return sendError(reply, 400, 'PUSH_TOO_MANY_EXPERIENCE_IDS', tokensByProject);
      }
      return { data: messages.map(issueTicket) };
    });
    server.post('/--/api/v2/push/getReceipts', ({ body }, reply) => {
      const { ids } = receiptRequestSchema.parse(body);
      if (ids.length > MAX_RECEIPT_COUNT) return sendError(reply, 400, 'PUSH_TOO_MANY_RECEIPTS');
      return { data: Object.fromEntries(ids.map((id) => [id, findReceipt(id)])) };
    });
  });

  return {
    ...standIn,
    accessToken,
    /** The accepted messages to `token` as they were sent, oldest first. */
    listMessages: (token: string) =>
      [...messagesByTicketId.values()].filter(({ to }) => to === token),
    setTokenBehavior: (token: string, behavior: TokenBehavior) => {
      behaviorsByToken.set(token, behavior);
    },
  };
}

function buildFailure(token: string, error: string) {
  return { status: 'error', message: `The push to "${token}" failed`, details: { error } };
}

function sendError(reply: FastifyReply, status: number, code: string, details?: unknown) {
  return reply.status(status).send({ errors: [{ code, message: code, details }] });
}
