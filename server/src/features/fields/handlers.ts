import { randomUUID } from 'node:crypto';

import type { fieldRoutes } from '@farm/core/fields/routes';

import type { Handlers } from '../../http/handlers';
import type { Services } from '../../services';
import { readOwnedField, readOwnedFields, toField } from './field-store';
import { deleteField, saveFields, startSeason, updateField } from './field-writes';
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
        await saveFields(context, [{ ...body, id }]);
        return readSavedField(context, id);
      }),

    createFields: ({ caller: { ownerId }, body: { fields } }) =>
      runWrite(ownerId, async (context) => {
        await saveFields(context, fields);
        const ids = fields.map(({ id }) => id);
        const savedFields = await readOwnedFields(context.trx, ownerId, ids);
        const today = clock.getToday();
        return savedFields.map((field) => toField(field, today));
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
