-- An upload is kept for one day, which does not repay its compression.
alter table price_sheets alter column content set storage external;
