import type { ProblemCode } from '@farm/core/api/problem';
import { cropNames } from '@farm/core/crops/crop-names';
import type { Message, Translations } from '@farm/core/text/message-tree';

import { activityMessages } from './messages/activities';
import { analysisMessages } from './messages/analysis';
import { authMessages } from './messages/auth';
import { boundaryMessages } from './messages/boundaries';
import { campaignMessages } from './messages/campaigns';
import { chartMessages } from './messages/chart';
import { fieldMessages } from './messages/fields';
import { imageryMessages } from './messages/imagery';
import { loanMessages } from './messages/loans';
import { mapMessages } from './messages/map';
import { notificationMessages } from './messages/notifications';
import { numberMessages } from './messages/numbers';
import { outboxMessages } from './messages/outbox';
import { overviewMessages } from './messages/overview';
import { priceMessages } from './messages/prices';
import { profileMessages } from './messages/profile';
import { recordMessages } from './messages/record';
import { scoreMessages } from './messages/score';
import { uiMessages } from './messages/ui';
import { weatherMessages } from './messages/weather';
import { zoneMessages } from './messages/zones';

export const allMessages = {
  ui: uiMessages,
  map: mapMessages,
  chart: chartMessages,
  numbers: numberMessages,
  auth: authMessages,
  profile: profileMessages,
  crops: cropNames,
  fields: fieldMessages,
  boundaries: boundaryMessages,
  imagery: imageryMessages,
  zones: zoneMessages,
  activities: activityMessages,
  record: recordMessages,
  outbox: outboxMessages,
  weather: weatherMessages,
  analysis: analysisMessages,
  notifications: notificationMessages,
  campaigns: campaignMessages,
  loans: loanMessages,
  prices: priceMessages,
  score: scoreMessages,
  overview: overviewMessages,
  /** Keyed by the API's problem codes and by the message codes of the zod schemas. */
  errors: {
    ...uiMessages.errors,
    ...numberMessages.errors,
    ...authMessages.errors,
    ...profileMessages.errors,
    ...fieldMessages.errors,
    ...boundaryMessages.errors,
    ...activityMessages.errors,
    ...weatherMessages.errors,
    ...analysisMessages.errors,
    ...loanMessages.errors,
  } satisfies Record<ProblemCode, Message>,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Translations<typeof allMessages> };
  }
}
