import type { Activity } from '@farm/core/activities/schemas';
import { useTranslation } from 'react-i18next';

import { activityMessages } from '../../i18n/messages/activities';
import { useFormats } from '../../i18n/use-formats';

export function useActivityText() {
  const { t } = useTranslation();
  const { formatDecimal } = useFormats();

  function getTitle({ type, isFinalHarvest }: Activity): string {
    return t(isFinalHarvest ? 'activities.finalHarvest' : `activities.type.${type}`);
  }

  /** The API accepts any unit, and one that the app does not know is shown as it is. */
  function getUnitLabel(unit: string): string {
    return isTranslatedUnit(unit) ? t(`activities.unit.${unit}`) : unit;
  }

  function formatQuantity(qty: number, unit: string | null): string {
    return unit ? `${formatDecimal(qty)} ${getUnitLabel(unit)}` : formatDecimal(qty);
  }

  return { getTitle, getUnitLabel, formatQuantity };
}

function isTranslatedUnit(unit: string): unit is keyof typeof activityMessages.unit {
  return Object.keys(activityMessages.unit).includes(unit);
}
