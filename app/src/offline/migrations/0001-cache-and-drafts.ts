export const cacheAndDraftsMigration = [
  // `json` is the last column, so that reading the others does not load its overflow pages.
  `create table cached_queries (
    owner_id text not null,
    key text not null,
    query_key text generated always as (json_extract(json, '$.queryKey')) stored,
    revision integer generated always as (json_extract(json, '$.state.data.revision')) stored,
    version text generated always as (json_extract(json, '$.state.data.version')) stored,
    json text not null,
    primary key (owner_id, key)
  )`,
  `create table drafts (
    owner_id text not null,
    key text not null,
    json text not null,
    primary key (owner_id, key)
  )`,
];
