import type { authRoutes } from '@farm/core/auth/routes';
import { DEFAULT_LANGUAGE } from '@farm/core/text/language';

import type { Handlers } from '../../http/handlers';
import { changeContact, changePassword } from './change-credentials';
import { type CodeServices, sendCode } from './codes';
import type { NoticeServices } from './contact-change-notice';
import { reauthenticate } from './reauthenticate';
import { endOtherSessions } from './sessions';
import { signInWithCode, signInWithPassword } from './sign-in';

export function createAuthHandlers(
  services: CodeServices & NoticeServices,
): Handlers<typeof authRoutes> {
  const { db } = services;
  return {
    requestCode: async ({ body: { contact, language: requestedLanguage }, clientAddress }) => {
      const profile = await db
        .selectFrom('profiles')
        .select('language')
        .where(contact.kind, '=', contact.address)
        .executeTakeFirst();
      const language = requestedLanguage ?? profile?.language ?? DEFAULT_LANGUAGE;
      await sendCode(services, { contact, language, clientAddress });
    },
    verifyCode: ({ body }) => signInWithCode(services, body),
    logIn: ({ body, clientAddress }) => signInWithPassword(services, body, clientAddress),
    logOut: async ({ caller }) => {
      await db.deleteFrom('sessions').where('id', '=', caller.sessionId).execute();
    },
    logOutOthers: ({ caller }) => db.transaction().execute((trx) => endOtherSessions(trx, caller)),
    // The route's access rule is the whole check.
    checkRecentSignIn: () => Promise.resolve(),
    reauthenticate: ({ caller, body }) => reauthenticate(services, caller, body),
    changeContact: ({ caller, body }) => changeContact(services, caller, body),
    changePassword: ({ caller, body }) => changePassword(services, caller, body.password),
  };
}
