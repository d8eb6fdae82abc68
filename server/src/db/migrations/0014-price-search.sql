-- Every substring of one to three characters. A text has all the n-grams of any part of it.
create function list_ngrams(value text) returns text[]
  language sql immutable parallel safe
  return array(
    select distinct substr(value, start_index, ngram_length)
    from generate_series(1, length(value)) as start_index, generate_series(1, 3) as ngram_length
  );

alter table price_series add column name_ngrams text[] not null
  generated always as (list_ngrams(market_key || ' ' || grade_key)) stored;
create index on price_series using gin (name_ngrams);

-- An upload is kept for one day, which does not repay its compression.
alter table price_sheets alter column content set storage external;
