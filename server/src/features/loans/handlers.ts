import type { loanRoutes } from '@farm/core/loans/routes';

import type { Handlers } from '../../http/handlers';
import type { Services } from '../../services';
import { createWriteRunner, type WriteContext } from '../fields/write-runner';
import type { MeteredWeatherServices } from '../weather/metered-weather';
import { readEligibleCampaign } from './application-checks';
import {
  listApplications,
  readFullSubmission,
  readOwnedApplication,
  toApplication,
} from './application-store';
import { buildSubmission, loadRecordContext } from './build-submission';
import { getLoanConfig } from './loan-config';
import { submitApplication, withdrawDraft } from './owner-moves';
import { saveDraft } from './save-draft';

export function createLoanHandlers(
  services: MeteredWeatherServices & Pick<Services, 'archive'>,
): Handlers<typeof loanRoutes> {
  const runWrite = createWriteRunner(services);

  function writeApplication(
    ownerId: string,
    id: string,
    write: (context: WriteContext) => Promise<void>,
  ) {
    return runWrite(ownerId, async (context) => {
      await write(context);
      return toApplication(await readOwnedApplication(context.trx, ownerId, id));
    });
  }

  return {
    getLoanConfig: () => Promise.resolve(getLoanConfig(services)),

    listApplications: ({ caller, query }) => listApplications(services.db, caller.ownerId, query),

    saveApplication: ({ caller, params: { id }, body }) =>
      writeApplication(caller.ownerId, id, (context) => saveDraft(services, context, id, body)),

    previewSubmission: async ({ caller: { ownerId }, body: { campaignId, fieldIds } }) => {
      const recordContext = await loadRecordContext(services, ownerId, fieldIds);
      // It writes nothing, but takes the same lock to read the same consistent state.
      return runWrite(ownerId, async (context) => {
        const campaign = await readEligibleCampaign(context, campaignId ?? null);
        return buildSubmission(context, { campaign, fieldIds }, recordContext);
      });
    },

    getSubmission: ({ caller, params }) =>
      readFullSubmission(services.db, caller.ownerId, params.id),

    submitApplication: async ({ caller: { ownerId }, params: { id } }) => {
      const { fieldIds } = await readOwnedApplication(services.db, ownerId, id);
      const recordContext = await loadRecordContext(services, ownerId, fieldIds);
      return writeApplication(ownerId, id, (context) =>
        submitApplication(services, context, id, recordContext),
      );
    },

    withdrawApplication: ({ caller, params: { id } }) =>
      writeApplication(caller.ownerId, id, (context) => withdrawDraft(services, context, id)),
  };
}
