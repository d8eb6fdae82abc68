import { cropNames } from '@farm/core/crops/crop-names';
import type { FieldChange } from '@farm/core/loans/review-schemas';
import { describeActivity } from '@farm/core/record/display/describe-activity';
import { describeCheck } from '@farm/core/record/display/describe-check';
import { recordLabels } from '@farm/core/record/display/record-labels';
import type { Check } from '@farm/core/record/phenology/schemas';
import type { RecordedActivity, RecordedSeason } from '@farm/core/record/schemas';
import { formatsByLanguage } from '@farm/core/text/formats';
import type { Language } from '@farm/core/text/language';

import { reviewMessages } from '../../i18n/messages/review';

/** The text beside a change's label, such as "Maize → Wheat". */
export function describeChange(
  change: FieldChange,
  frozenAreaHa: number,
  language: Language,
): string {
  const { formatArea, formatDate } = formatsByLanguage[language];
  const formatSeason = ({ crop, start }: Pick<RecordedSeason, 'crop' | 'start'>) =>
    `${cropNames[crop][language]} · ${formatDate(start)}`;

  switch (change.kind) {
    case 'deleted':
      return reviewMessages.recordKept[language];
    case 'redrawn':
      return formatEdit({ before: frozenAreaHa, after: change.areaHa }, formatArea);
    case 'cropChanged':
      return formatEdit(change, (crop) => cropNames[crop][language]);
    case 'sowingDateChanged':
      return formatEdit(change, (date) =>
        date ? formatDate(date) : recordLabels.notRecorded[language],
      );
    case 'seasonStarted':
      return formatSeason(change);
    case 'activityAdded':
    case 'activityRemoved':
      return formatActivity(change.activity, language);
    case 'activityEdited':
      return `${formatActivity(change.before, language)}\n→ ${formatActivity(change.after, language)}`;
    case 'zoneAdded':
      return `${formatDate(change.zone.firstSeen)} · ${formatArea(change.zone.areaHa)}`;
    case 'cropCheckChanged':
      return `${formatSeason(change)}\n${formatCheckEdit(change, language)}`;
    case 'activityCheckChanged':
      return `${formatActivity(change.activity, language)}\n${formatCheckEdit(change, language)}`;
  }
}

function formatEdit<Value>(
  { before, after }: { before: Value; after: Value },
  formatValue: (value: Value) => string,
) {
  return `${formatValue(before)} → ${formatValue(after)}`;
}

function formatCheckEdit(edit: { before: Check; after: Check }, language: Language) {
  const verdicts = formatEdit(edit, (check) => describeCheck(check, language).label);
  return `${verdicts}. ${describeCheck(edit.after, language).reason}`;
}

function formatActivity(activity: Omit<RecordedActivity, 'check'>, language: Language) {
  const { title, date, quantity, cost, note } = describeActivity(
    { ...activity, check: null },
    language,
  );
  return [title, date, quantity, cost, note].filter(Boolean).join(' · ');
}
