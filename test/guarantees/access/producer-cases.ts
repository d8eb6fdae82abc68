import { randomUUID } from 'node:crypto';

import { createPlainImage } from '../../support/test-activities';
import { buildFieldInput, createRectangle } from '../../support/test-fields';
import { type AccessCase, type AccessCases, fieldCase } from './access-case';

const PASSWORD = 'correct horse';
const POSITION = { lat: 39.1, lon: 33.4 };

const activityCase: AccessCase = {
  scope: 'owned',
  buildInput: ({ activity }) => ({ params: activity }),
};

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
  recordDailyOpen: { scope: 'signedIn' },

  listFields: { scope: 'signedIn' },
  getField: fieldCase,
  createField: {
    scope: 'owned',
    buildInput: ({ field }) => ({ body: buildFieldInput({ id: field.id, name: 'Renamed' }) }),
  },
  createFields: {
    scope: 'owned',
    buildInput: ({ field }) => ({
      body: { fields: [buildFieldInput({ id: field.id, name: 'Imported' })] },
    }),
  },
  readBoundaries: {
    scope: 'signedIn',
    buildInput: () => ({
      body: { file: { name: 'field.json', bytes: Buffer.from(JSON.stringify(createRectangle())) } },
    }),
  },
  updateField: {
    scope: 'owned',
    buildInput: ({ field }) => ({ params: { id: field.id }, body: { name: 'Renamed' } }),
  },
  startSeason: {
    scope: 'owned',
    buildInput: ({ field }) => ({
      params: field,
      body: { crop: 'wheat', sowingDate: '2026-10-20' },
    }),
  },
  deleteField: fieldCase,

  getFieldSoil: fieldCase,
  getFieldAnalysis: fieldCase,
  getOutlook: { scope: 'signedIn' },
  getWeatherForecast: { scope: 'signedIn', buildInput: () => ({ query: POSITION }) },
  getWeatherHistory: {
    scope: 'signedIn',
    buildInput: () => ({ query: { ...POSITION, start: '2026-03-01', end: '2026-03-31' } }),
  },

  listActivities: fieldCase,
  saveActivity: {
    scope: 'owned',
    buildInput: ({ activity }) => ({ params: activity, body: { ...activity, note: 'Edited' } }),
  },
  deleteActivity: activityCase,
  saveActivityPhoto: {
    scope: 'owned',
    buildInput: async ({ activity }) => ({
      params: { id: activity.id, photoId: randomUUID() },
      body: await createPlainImage().jpeg().toBuffer(),
    }),
  },
  getActivityPhoto: activityCase,
  deleteActivityPhoto: activityCase,

  listScenes: fieldCase,
  listZones: fieldCase,
  updateZone: {
    scope: 'owned',
    buildInput: ({ zone }) => ({ params: zone, body: { state: 'resolved' } }),
  },
  getSceneRaster: { scope: 'owned', buildInput: ({ scene }) => ({ params: scene }) },

  getFieldRecord: fieldCase,
  getSeasonPdf: {
    scope: 'owned',
    buildInput: ({ field }) => ({
      params: field,
      query: { seasonStart: field.season.start, language: 'en' },
    }),
  },

  listNotifications: { scope: 'signedIn' },
  getUnreadCount: { scope: 'signedIn' },
  markNotificationsRead: {
    scope: 'signedIn',
    buildInput: ({ notification }) => ({ body: { ids: [notification.id] } }),
  },
  getPushToggles: { scope: 'signedIn' },
  updatePushToggles: { scope: 'signedIn', buildInput: () => ({ body: { climate: true } }) },
  registerPushToken: {
    scope: 'signedIn',
    buildInput: () => ({ body: { token: `ExponentPushToken[${randomUUID()}]` } }),
  },
};
