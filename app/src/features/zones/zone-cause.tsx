import type { Zone } from '@farm/core/zones/schemas';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { IconSummary } from './icon-summary';

const causeIcons = { irrigation: 'water-alert', wildlife: 'paw' } as const;

/** The likely cause and its basis, with `children` under them. */
export function ZoneCause({ zone, children }: PropsWithChildren<{ zone: Zone }>) {
  const { t } = useTranslation();

  return (
    <IconSummary
      icon={causeIcons[zone.cause]}
      tone="danger"
      title={t(`zones.cause.${zone.cause}`)}
      caption={t(`zones.basis.${getBasisKey(zone)}`)}
    >
      {children}
    </IconSummary>
  );
}

function getBasisKey({ cause, causeBasis }: Zone) {
  if (causeBasis.kind !== 'waterBalance') return causeBasis.kind;
  return cause === 'irrigation' ? 'drySoil' : 'moistSoil';
}
