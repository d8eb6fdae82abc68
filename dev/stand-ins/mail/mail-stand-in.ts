import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import type { MessageListener } from '../caught-message';

/** An SMTP server that accepts every mail and delivers none. */
export async function startMailStandIn(onMessage: MessageListener) {
  let isHanging = false;
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect: (_session, sendGreeting) => {
      if (!isHanging) sendGreeting();
    },
    onData: (stream, { envelope }, done) => {
      simpleParser(stream).then(({ text = '' }) => {
        for (const { address } of envelope.rcptTo) {
          onMessage({ channel: 'email', to: address, text: text.trim() });
        }
        done();
      }, done);
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    /** While true, a new connection is accepted and never answered. */
    setHanging: (value: boolean) => {
      isHanging = value;
    },
    stop: () => new Promise<void>((resolve) => smtpServer.close(resolve)),
  };
}
