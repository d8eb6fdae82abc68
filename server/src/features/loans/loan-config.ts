import { composeConsentText } from '@farm/core/loans/consent-text';
import type { LoanConfig } from '@farm/core/loans/schemas';

import type { Services } from '../../services';

export function getLoanConfig({
  settings,
  archive,
}: Pick<Services, 'settings' | 'archive'>): LoanConfig {
  return {
    consentText: composeConsentText({ hasArchive: archive !== null }),
    bsmvPct: settings.BSMV_PCT,
    kkdfPct: settings.KKDF_PCT,
  };
}
