import { MAX_LOCATIONS_PER_REQUEST } from './weather-provider';

/** Splits `items` into batches that each fit one request to the provider. */
export function listRequestBatches<Item>(items: Item[]): Item[][] {
  const length = Math.ceil(items.length / MAX_LOCATIONS_PER_REQUEST);
  return Array.from({ length }, (_item, index) =>
    items.slice(index * MAX_LOCATIONS_PER_REQUEST, (index + 1) * MAX_LOCATIONS_PER_REQUEST),
  );
}
