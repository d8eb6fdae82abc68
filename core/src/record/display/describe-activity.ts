import { createActivityText } from '../../activities/activity-text';
import { formatsByLanguage } from '../../text/formats';
import type { Language } from '../../text/language';
import type { RecordedActivity } from '../schemas';
import { describeCheck } from './describe-check';
import type { DisplayActivity } from './display-types';

export function describeActivity(activity: RecordedActivity, language: Language): DisplayActivity {
  const { getTitle, formatQuantity, formatCost } = createActivityText(language);
  return {
    id: activity.id,
    date: formatsByLanguage[language].formatDate(activity.date),
    title: getTitle(activity),
    quantity: formatQuantity(activity),
    cost: formatCost(activity),
    note: activity.note,
    check: activity.check && describeCheck(activity.check, language),
  };
}
