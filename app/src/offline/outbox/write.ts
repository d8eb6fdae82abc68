export interface NewWrite<Payload = unknown> {
  /** Selects the sender. */
  kind: string;
  /** Writes with the same key are sent in order. Each must hold the record's whole new state. */
  recordKey: string;
  /** The key of a record that must have no unsent write before this write is sent. */
  parentKey?: string | null;
  /** Stored as JSON, and read by later versions of the app. */
  payload: Payload;
  bytes?: Uint8Array;
}

/** An outbox row without its bytes. */
export interface Write<Payload = unknown> extends Omit<NewWrite<Payload>, 'bytes'> {
  /** The same for every attempt, so that the server applies the write once. */
  id: string;
  hasBytes: boolean;
  /** The problem code with which the server refused the write. */
  refusalCode: string | null;
}

/** Resolves once the server has the write and the stored cache shows it. Must be safe to repeat. */
type Sender<Payload = unknown> = (write: Write<Payload>, bytes: Uint8Array | null) => Promise<void>;

/** Keyed by `kind`. */
export type Senders = Record<string, Sender>;

/** Ties `kind` to its payload type, which the outbox itself does not know. */
export function defineWriteKind<Payload>(kind: string) {
  return {
    buildWrite: (write: Omit<NewWrite<Payload>, 'kind'>): NewWrite => ({ ...write, kind }),
    selectWrites: (writes: Write[]) =>
      writes.filter((write): write is Write<Payload> => write.kind === kind),
    createSenders: (send: Sender<Payload>): Senders => ({ [kind]: send as Sender }),
  };
}
