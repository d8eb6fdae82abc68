import { randomUUID } from 'node:crypto';

import { getProfileContact } from '@farm/core/auth/contact';

import type { TestServer } from '../../support/test-server';
import type { AccessCases } from './access-case';

async function requestCode(server: TestServer, contact: string) {
  await server.createClient().requestCode({ body: { contact } });
  return server.readCode(contact);
}

export const accountCases: AccessCases = {
  checkRecentSignIn: { scope: 'signedIn' },
  reauthenticate: {
    scope: 'signedIn',
    buildInput: async ({ owner }, server, token = owner.token) => {
      const profile = await server
        .createClient(token)
        .getProfile()
        .catch(() => owner.profile);
      return { body: { code: await requestCode(server, getProfileContact(profile).address) } };
    },
  },
  changeContact: {
    scope: 'signedIn',
    buildInput: async (_records, server) => {
      const contact = `${randomUUID()}@example.org`;
      return { body: { contact, code: await requestCode(server, contact) } };
    },
  },
  changePassword: { scope: 'signedIn', buildInput: () => ({ body: { password: 'new password' } }) },
  logOutOthers: { scope: 'signedIn' },
  exportAccount: { scope: 'signedIn' },
  deleteAccount: { scope: 'signedIn' },
};
