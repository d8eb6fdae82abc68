import type { Activity } from '@farm/core/activities/schemas';
import { useTranslation } from 'react-i18next';

import { activityMessages } from '../../i18n/messages/activities';
import { useFormats } from '../../i18n/use-formats';

export function useActivityText() {
  const { t } = useTranslation();
  const { formatDecimal, formatLira } = useFormats();

  function getTitle({ type, isFinalHarvest }: Pick<Activity, 'type' | 'isFinalHarvest'>): string {
    return t(isFinalHarvest ? 'activities.finalHarvest' : `activities.type.${type}`);
  }

  /** The API accepts any unit, and one that the app does not know is shown as it is. */
  function getUnitLabel(unit: string | null): string {
    if (unit === null) return '';
    return isTranslatedUnit(unit) ? t(`activities.unit.${unit}`) : unit;
  }

  /** Empty for an activity with neither a quantity nor a cost. */
  function formatAmounts({ qty, unit, cost }: Pick<Activity, 'qty' | 'unit' | 'cost'>): string {
    const amounts = [];
    if (qty !== null) amounts.push(`${formatDecimal(qty)} ${getUnitLabel(unit)}`.trim());
    if (cost !== null) amounts.push(formatLira(cost));
    return amounts.join(' · ');
  }

  return { getTitle, getUnitLabel, formatAmounts };
}

function isTranslatedUnit(unit: string): unit is keyof typeof activityMessages.unit {
  return Object.keys(activityMessages.unit).includes(unit);
}
