export const outboxMigration = [
  // `bytes` is the last column, so that reading the others does not load its overflow pages.
  `create table outbox (
    sequence integer primary key autoincrement,
    id text not null unique,
    owner_id text not null,
    kind text not null,
    record_key text not null,
    parent_key text,
    payload_json text not null,
    refusal_code text,
    bytes blob
  )`,
  'create index outbox_record on outbox (owner_id, record_key)',
];
