import type { Zone } from '@farm/core/zones/schemas';

import type { SoilMoisture } from '../analysis/soil-moisture';

/** `soilMoisture` is null while it has not been assessed. */
export function inferLikelyCause(
  isIrrigated: boolean,
  soilMoisture: SoilMoisture | null,
): Pick<Zone, 'cause' | 'causeBasis'> {
  if (!isIrrigated) return { cause: 'wildlife', causeBasis: { kind: 'notIrrigated' } };

  switch (soilMoisture?.status) {
    case undefined:
    case 'weatherMissing':
      return { cause: 'wildlife', causeBasis: { kind: 'pending' } };
    case 'notApplicable':
      return { cause: 'wildlife', causeBasis: { kind: 'betweenSeasons' } };
    case 'known': {
      const { isLow, depletionMm, readilyAvailableMm } = soilMoisture;
      return {
        cause: isLow ? 'irrigation' : 'wildlife',
        causeBasis: { kind: 'waterBalance', depletionMm, readilyAvailableMm },
      };
    }
  }
}
