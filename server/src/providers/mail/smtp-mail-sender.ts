import { createTransport } from 'nodemailer';

import type { MailSender } from '../../features/auth/message-senders';
import type { Settings } from '../../settings';

// Below the app's request timeout of 10 s, so that the person sees why no code came.
const TIMEOUT_MS = 8000;

export function createSmtpMailSender(
  settings: Pick<Settings, 'SMTP_URL' | 'MAIL_FROM'>,
): MailSender {
  const transport = createTransport({
    url: settings.SMTP_URL,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    send: async (message) => {
      try {
        await transport.sendMail({ from: settings.MAIL_FROM, ...message });
      } catch (error) {
        const { code = 'error', responseCode = 'none' } = error as Record<
          string,
          string | undefined
        >;
        // The original error is dropped because it quotes the recipient, who must not reach the logs.
        throw new Error(`SMTP delivery failed: ${code}, response code ${responseCode}`);
      }
    },
  };
}
