import { buildFieldInput } from '../../support/test-fields';
import { type AccessCases, fieldCase } from './access-case';

const PASSWORD = 'correct horse';

export const producerCases: AccessCases = {
  getHealth: { scope: 'public' },
  getOpenApiDocument: { scope: 'public' },
  getAppConfig: { scope: 'signedIn' },

  requestCode: {
    scope: 'public',
    buildInput: ({ owner }) => ({ body: { contact: owner.contact } }),
  },
  verifyCode: {
    scope: 'public',
    buildInput: async (_records, server) => {
      const { contact, api } = await server.signUp();
      await api.requestCode({ body: { contact } });
      return { body: { contact, code: server.readCode(contact) } };
    },
  },
  logIn: {
    scope: 'public',
    buildInput: async (_records, server) => {
      const { contact } = await server.signUp({ password: PASSWORD });
      return { body: { contact, password: PASSWORD } };
    },
  },
  logOut: { scope: 'signedIn' },

  getProfile: { scope: 'signedIn' },
  updateProfile: { scope: 'signedIn', buildInput: () => ({ body: { displayName: 'Renamed' } }) },
  getScore: { scope: 'signedIn' },

  listFields: { scope: 'signedIn' },
  getField: fieldCase,
  createField: {
    scope: 'owned',
    buildInput: ({ field }) => ({ body: buildFieldInput({ id: field.id, name: 'Renamed' }) }),
  },
  updateField: {
    scope: 'owned',
    buildInput: ({ field }) => ({ params: { id: field.id }, body: { name: 'Renamed' } }),
  },
  deleteField: fieldCase,
  getFieldSoil: fieldCase,

  listScenes: fieldCase,
  listZones: fieldCase,
  getSceneRaster: { scope: 'owned', buildInput: ({ scene }) => ({ params: scene }) },
};
