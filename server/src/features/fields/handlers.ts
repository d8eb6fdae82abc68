import { randomUUID } from 'node:crypto';

import type { fieldRoutes } from '@farm/core/fields/routes';

import type { Handlers } from '../../http/handlers';
import type { Services } from '../../services';
import { readOwnedField, selectOwnedField, toField } from './field-store';
import { deleteField, insertField, startSeason, updateField } from './field-writes';
import { createWriteRunner, type WriteContext } from './write-runner';

export function createFieldHandlers({
  db,
  clock,
}: Pick<Services, 'db' | 'clock'>): Handlers<typeof fieldRoutes> {
  const runWrite = createWriteRunner({ db, clock });

  async function readSavedField({ trx, ownerId }: WriteContext, id: string) {
    return toField(await readOwnedField(trx, ownerId, id), clock.getToday());
  }

  return {
    createField: ({ caller: { ownerId }, body }) =>
      runWrite(ownerId, async (context) => {
        const id = body.id ?? randomUUID();
        const existingField = await selectOwnedField(context.trx, ownerId, id).executeTakeFirst();
        // After a lost reply, the form may have been edited before it is saved again.
        if (existingField) await updateField(context, existingField, body);
        else await insertField(context, id, body);
        return readSavedField(context, id);
      }),

    updateField: ({ caller: { ownerId }, params: { id }, body }) =>
      runWrite(ownerId, async (context) => {
        await updateField(context, await readOwnedField(context.trx, ownerId, id), body);
        return readSavedField(context, id);
      }),

    startSeason: ({ caller: { ownerId }, params: { id }, body }) =>
      runWrite(ownerId, async (context) => {
        await startSeason(context, await readOwnedField(context.trx, ownerId, id), body);
        return readSavedField(context, id);
      }),

    deleteField: ({ caller: { ownerId }, params: { id } }) =>
      runWrite(ownerId, (context) => deleteField(context, id)),
  };
}
