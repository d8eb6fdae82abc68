-- Writers of prices lock the market by its name, and no longer look up its series.
drop index price_series_market_key_idx;
