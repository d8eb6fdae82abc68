import { formatsByLanguage } from '../text/formats';
import type { Language } from '../text/language';
import { activityLabels } from './activity-labels';
import type { Activity } from './schemas';

const unitLabels = new Map(Object.entries(activityLabels.unit));

export function createActivityText(language: Language) {
  const { formatDecimal, formatLira } = formatsByLanguage[language];

  function getTitle({ type, isFinalHarvest }: Pick<Activity, 'type' | 'isFinalHarvest'>): string {
    return (isFinalHarvest ? activityLabels.finalHarvest : activityLabels.type[type])[language];
  }

  /** The API accepts any unit, and one without a label is shown as it is. */
  function getUnitLabel(unit: string | null): string {
    return unit === null ? '' : (unitLabels.get(unit)?.[language] ?? unit);
  }

  function formatQuantity({ qty, unit }: Pick<Activity, 'qty' | 'unit'>): string | null {
    return qty === null ? null : `${formatDecimal(qty)} ${getUnitLabel(unit)}`.trim();
  }

  function formatCost({ cost }: Pick<Activity, 'cost'>): string | null {
    return cost === null ? null : formatLira(cost);
  }

  /** Empty for an activity with neither a quantity nor a cost. */
  function formatAmounts(activity: Pick<Activity, 'qty' | 'unit' | 'cost'>): string {
    return [formatQuantity(activity), formatCost(activity)]
      .filter((text) => text !== null)
      .join(' · ');
  }

  return { getTitle, getUnitLabel, formatQuantity, formatCost, formatAmounts };
}
