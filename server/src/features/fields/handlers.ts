import { randomUUID } from 'node:crypto';

import type { fieldRoutes } from '@farm/core/fields/routes';

import type { Handlers } from '../../http/handlers';
import type { Services } from '../../services';
import { readOwnedField, selectOwnedField, toField } from './field-store';
import { deleteField, insertField, updateField, type WriteContext } from './field-writes';
import { lockHoldings } from './holdings';

export function createFieldHandlers({
  db,
  clock,
}: Pick<Services, 'db' | 'clock'>): Handlers<typeof fieldRoutes> {
  function runWrite<Result>(ownerId: string, write: (context: WriteContext) => Promise<Result>) {
    return db.transaction().execute(async (trx) => {
      await lockHoldings(trx, ownerId);
      return write({ trx, ownerId, clock });
    });
  }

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

    deleteField: ({ caller: { ownerId }, params: { id } }) =>
      runWrite(ownerId, (context) => deleteField(context, id)),
  };
}
