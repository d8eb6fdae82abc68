import type { SqlStatement } from '../../services/database';
import type { Ids } from '../../services/ids';
import type { OwnerStore } from '../owner-store';
import type { NewWrite, Write } from './write';

interface Row extends Omit<Write, 'payload' | 'hasBytes'> {
  payloadJson: string;
  hasBytes: 0 | 1;
}

// `typeof` reads the row's header and not the value.
const SELECT_WRITES = `
  select id, kind, record_key as recordKey, parent_key as parentKey, payload_json as payloadJson,
    refusal_code as refusalCode, typeof(bytes) = 'blob' as hasBytes
  from outbox where owner_id = ? order by sequence`;

const INSERT_WRITE = `
  insert into outbox (id, owner_id, kind, record_key, parent_key, payload_json, bytes)
  values (?, ?, ?, ?, ?, ?, ?)`;

// A refused write would otherwise block the owner's own correction of it.
const DELETE_SUPERSEDED_REFUSALS = `
  delete from outbox where owner_id = ? and refusal_code is not null and exists (
    select 1 from outbox as later
    where later.owner_id = outbox.owner_id and later.record_key = outbox.record_key
      and later.sequence > outbox.sequence)`;

/** One owner's outbox rows, with a snapshot that is read again after each transaction. */
export async function openOutboxStore({ database, ownerId }: OwnerStore, ids: Ids) {
  const listeners = new Set<() => void>();
  let writes = await readWrites();

  async function readWrites(): Promise<Write[]> {
    const rows = await database.execute<Row>(SELECT_WRITES, [ownerId]);
    return rows.map(({ payloadJson, hasBytes, ...row }) => ({
      ...row,
      payload: JSON.parse(payloadJson) as unknown,
      hasBytes: hasBytes === 1,
    }));
  }

  async function runTransaction(statements: SqlStatement[]) {
    await database.executeBatch([...statements, [DELETE_SUPERSEDED_REFUSALS, [ownerId]]]);
    writes = await readWrites();
    for (const listener of listeners) listener();
  }

  function buildInsert({
    kind,
    recordKey,
    parentKey = null,
    payload,
    bytes,
  }: NewWrite): SqlStatement {
    const content = [JSON.stringify(payload), bytes ?? null];
    return [INSERT_WRITE, [ids.createId(), ownerId, kind, recordKey, parentKey, ...content]];
  }

  function buildRecordDeletion(recordKey: string): SqlStatement {
    return [
      'delete from outbox where owner_id = ? and ? in (record_key, parent_key)',
      [ownerId, recordKey],
    ];
  }

  return {
    getWrites: () => writes,

    subscribe: (listener: () => void) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    /** Null for a write that has no bytes or is no longer stored. */
    readBytes: async (id: string) => {
      const sql = 'select bytes from outbox where owner_id = ? and id = ?';
      const [row] = await database.execute<{ bytes: Uint8Array | null }>(sql, [ownerId, id]);
      return row?.bytes ?? null;
    },

    insertWrites: (newWrites: NewWrite[], obsoleteRecordKeys: string[]) =>
      runTransaction([
        ...obsoleteRecordKeys.map(buildRecordDeletion),
        ...newWrites.map(buildInsert),
      ]),

    setRefusalCode: (id: string, code: string | null) =>
      runTransaction([
        ['update outbox set refusal_code = ? where owner_id = ? and id = ?', [code, ownerId, id]],
      ]),

    deleteWrite: (id: string) =>
      runTransaction([['delete from outbox where owner_id = ? and id = ?', [ownerId, id]]]),

    /** Deletes the writes of the record and of its children. */
    deleteRecordWrites: (recordKey: string) => runTransaction([buildRecordDeletion(recordKey)]),
  };
}
