import type { NotificationKind, PushData } from '@farm/core/notifications/schemas';
import type { Language } from '@farm/core/text/language';
import { hazardLabels } from '@farm/core/weather/hazard-labels';
import { hazardSchema } from '@farm/core/weather/hazards';
import { isEqual } from 'es-toolkit';

import { composeInboxText } from './inbox-text';
import {
  type BankContent,
  getTarget,
  type NotificationContent,
  type NotificationText,
} from './notification-content';

/** Fixed, because a push passes through third parties and shows on a locked screen. */
const BANK_TEXTS: Record<BankContent['kind'], Record<Language, NotificationText>> = {
  campaign: {
    en: { title: 'New campaign', body: 'Open the app to see the details.' },
    tr: { title: 'Yeni kampanya', body: 'Ayrıntılar için uygulamayı açın.' },
  },
  application: {
    en: { title: 'News about your application', body: 'Open the app to see the details.' },
    tr: { title: 'Başvurunuzla ilgili bir gelişme var', body: 'Ayrıntılar için uygulamayı açın.' },
  },
};

interface PushedNotification {
  id: string;
  content: NotificationContent;
}

/** One push for `notifications`, which are all of `kind`. Undefined when there are none. */
export function composePush(
  kind: NotificationKind,
  notifications: PushedNotification[],
  language: Language,
): (NotificationText & { data: PushData }) | undefined {
  const [first, ...others] = notifications;
  if (!first) return undefined;
  const data = buildPushData(first, others);
  if (kind === 'campaign' || kind === 'application') return { ...BANK_TEXTS[kind][language], data };
  if (others.length === 0) return { ...composeInboxText(first.content, language), data };

  const contents = notifications.map(({ content }) => content);
  const summarize = kind === 'climate' ? summarizeAlerts : summarizeZones;
  return { ...summarize(contents, language), data };
}

function buildPushData(first: PushedNotification, others: PushedNotification[]): PushData {
  const target = getTarget(first.content);
  if (others.length === 0) return { target, notificationId: first.id };
  const isTargetShared = others.every(({ content }) => isEqual(getTarget(content), target));
  return { target: isTargetShared ? target : { type: 'inbox' } };
}

function summarizeAlerts(contents: NotificationContent[], language: Language): NotificationText {
  const alerts = contents.filter((content) => content.kind === 'climate');
  const sentences = hazardSchema.options.flatMap((hazard) => {
    const fieldCount = alerts.filter((alert) => alert.hazard === hazard).length;
    const noun = { en: fieldCount === 1 ? 'field' : 'fields', tr: 'tarla' }[language];
    return fieldCount > 0 ? [`${hazardLabels[hazard][language]}: ${fieldCount} ${noun}.`] : [];
  });
  const title = { en: 'Weather alerts', tr: 'Hava uyarıları' }[language];
  return { title, body: sentences.join(' ') };
}

function summarizeZones(contents: NotificationContent[], language: Language): NotificationText {
  const zoneCount = contents.flatMap((content) =>
    content.kind === 'zone' ? content.zoneIds : [],
  ).length;
  return {
    en: { title: 'New red zones', body: `The latest images show ${zoneCount} new red zones.` },
    tr: {
      title: 'Yeni kırmızı bölgeler',
      body: `Son görüntülerde ${zoneCount} yeni kırmızı bölge var.`,
    },
  }[language];
}
