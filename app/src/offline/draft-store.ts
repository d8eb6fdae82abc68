import { useMemo } from 'react';
import type { z } from 'zod';

import { createJsonTable } from './json-table';
import { type OwnerStore, useOwnerStore } from './owner-store';

/** Unsaved form values by key. They survive a restart and a sign-out. */
export function createDraftStore(store: OwnerStore) {
  const table = createJsonTable(store, 'drafts');

  return {
    /** Resolves to undefined for a draft that fails `schema`, as an older app version's may. */
    read: async <Draft>(key: string, schema: z.ZodType<Draft>) => {
      const json = await table.getItem(key);
      return json === undefined ? undefined : schema.safeParse(JSON.parse(json)).data;
    },
    write: (key: string, draft: object) => table.setItem(key, JSON.stringify(draft)),
    delete: table.removeItem,
  };
}

export function useDraftStore() {
  const store = useOwnerStore();
  return useMemo(() => createDraftStore(store), [store]);
}
