import { loanConfig } from './loan-responses';

export const profile = {
  id: '00000000-0000-4000-8000-000000000001',
  displayName: 'Producer A',
  phone: '+905550000001',
  email: null,
  region: '',
  isBankCustomer: false,
  language: 'en',
  hasPassword: false,
  createdAt: '2026-06-01T09:00:00.000Z',
};

/** The JSON body that each path answers with. */
export const apiResponses: Record<string, unknown> = {
  '/me': profile,
  '/config': {
    timeZone: 'Europe/Istanbul',
    mapStyleUrl: null,
    imageryCredit: { tr: 'Test görüntüsü', en: 'Test imagery' },
    weatherCreditUrl: 'https://weather.example.org/',
  },
  '/applications': [],
  '/campaigns': [],
  '/fields': [],
  '/loan-config': loanConfig,
  '/notifications': [],
  '/notifications/toggles': { climate: false, zone: false, campaign: false, application: false },
  '/notifications/unread': { unreadCount: 0 },
  '/prices': [],
  '/score': { points: 1, tier: 'bronze', benefits: [], benefitsAhead: [] },
  '/score/events': [],
  '/score/open': { points: 1, tier: 'bronze', benefits: [] },
};

export function respondEmpty() {
  return new Response(null, { status: 204 });
}

export function respondWithProblem(status: number, code: string) {
  return new Response(JSON.stringify({ title: code, detail: code, status, code }), { status });
}
