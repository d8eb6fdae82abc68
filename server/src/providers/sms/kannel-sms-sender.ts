import { request } from 'undici';

import type { SmsSender } from '../../features/auth/message-senders';
import type { Settings } from '../../settings';

// Below the app's request timeout of 10 s, so that the person sees why no code came.
const TIMEOUT_MS = 8000;
const UCS2_CODING = '2';

export function createKannelSmsSender(
  settings: Pick<Settings, 'KANNEL_URL' | 'KANNEL_USERNAME' | 'KANNEL_PASSWORD' | 'SMS_SENDER'>,
): SmsSender {
  return {
    send: async ({ to, text }) => {
      const response = await request(`${settings.KANNEL_URL}/cgi-bin/sendsms`, {
        method: 'POST',
        headers: {
          'content-type': 'text/plain; charset=utf-8',
          'x-kannel-username': settings.KANNEL_USERNAME,
          'x-kannel-password': settings.KANNEL_PASSWORD,
          'x-kannel-from': settings.SMS_SENDER,
          'x-kannel-to': to,
          ...(/\P{ASCII}/u.test(text) && { 'x-kannel-coding': UCS2_CODING }),
        },
        body: text,
        signal: AbortSignal.timeout(TIMEOUT_MS),
      });
      const responseText = await response.body.text();
      if (response.statusCode !== 202) {
        throw new Error(`Kannel answered ${response.statusCode}: ${responseText}`);
      }
    },
  };
}
