import { randomUUID } from 'node:crypto';

import type { MessageListener } from '../caught-message';
import { startHttpStandIn } from '../http-stand-in';

/** Kannel's `sendsms` interface. */
export async function startSmsStandIn(onMessage: MessageListener) {
  const credentials = { username: 'farm', password: randomUUID() };
  const standIn = await startHttpStandIn((server) => {
    server.post<{ Body: string }>('/cgi-bin/sendsms', ({ headers, body }, reply) => {
      const isAuthorized =
        headers['x-kannel-username'] === credentials.username &&
        headers['x-kannel-password'] === credentials.password;
      if (!isAuthorized) return reply.status(403).send('Authorization failed for sendsms');

      const to = headers['x-kannel-to'];
      if (typeof to !== 'string') {
        return reply.status(400).send('Missing receiver(s) number(s), rejected');
      }
      // The default 7-bit coding has no Turkish letters.
      const text = headers['x-kannel-coding'] === '2' ? body : body.replace(/\P{ASCII}/gu, '?');
      onMessage({ channel: 'sms', to, text });
      return reply.status(202).send('0: Accepted for delivery');
    });
  });
  return { ...standIn, ...credentials };
}
