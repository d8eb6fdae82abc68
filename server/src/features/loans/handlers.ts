import type { loanRoutes } from '@farm/core/loans/routes';

import type { Handlers } from '../../http/handlers';
import type { Services } from '../../services';
import { createWriteRunner, type WriteContext } from '../fields/write-runner';
import { listApplications, readOwnedApplication, toApplication } from './application-store';
import { getLoanConfig } from './loan-config';
import { submitApplication, withdrawDraft } from './owner-moves';
import { saveDraft } from './save-draft';

export function createLoanHandlers(
  services: Pick<Services, 'db' | 'clock' | 'settings' | 'archive'>,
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

    submitApplication: ({ caller, params: { id } }) =>
      writeApplication(caller.ownerId, id, (context) => submitApplication(services, context, id)),

    withdrawApplication: ({ caller, params: { id } }) =>
      writeApplication(caller.ownerId, id, (context) => withdrawDraft(services, context, id)),
  };
}
