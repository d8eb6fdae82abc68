import { cropNames } from '@farm/core/crops/crop-names';
import { tierLabels } from '@farm/core/score/tier-labels';
import type { StaffProblemCode } from '@farm/core/staff/problems';
import type { Message, MessageTree } from '@farm/core/text/message-tree';

import { authMessages } from './messages/auth';
import { benefitMessages, benefitResourceMessages } from './messages/benefits';
import {
  campaignErrorMessages,
  campaignMessages,
  campaignResourceMessages,
} from './messages/campaigns';
import { editingErrorMessages, editingMessages } from './messages/editing';
import { errorMessages } from './messages/errors';
import { loanMessages } from './messages/loans';
import { priceImportMessages } from './messages/price-import';
import { priceMappingMessages } from './messages/price-mapping';
import { priceErrorMessages, priceMessages, priceResourceMessages } from './messages/prices';
import { recordMessages } from './messages/record';
import { reviewMessages } from './messages/review';
import { auditMessages, staffMessages } from './messages/staff';
import { uiMessages } from './messages/ui';

export const allMessages = {
  // react-admin looks up an error's message as it is, so error codes are top-level keys.
  ...errorMessages,
  ...editingErrorMessages,
  ...campaignErrorMessages,
  ...priceErrorMessages,
  resources: {
    applications: { name: loanMessages.title },
    campaigns: campaignResourceMessages,
    prices: priceResourceMessages,
    benefits: benefitResourceMessages,
    members: { name: staffMessages.title },
    audit: { name: auditMessages.title },
  },
  ui: uiMessages,
  crops: cropNames,
  tiers: tierLabels,
  auth: authMessages,
  loans: loanMessages,
  record: recordMessages,
  review: reviewMessages,
  editing: editingMessages,
  campaigns: campaignMessages,
  prices: priceMessages,
  priceImport: priceImportMessages,
  priceMapping: priceMappingMessages,
  benefits: benefitMessages,
  staff: staffMessages,
  audit: auditMessages,
} satisfies MessageTree & Record<StaffProblemCode, Message>;
