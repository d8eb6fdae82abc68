import { isEqual } from 'es-toolkit';
import { useEffect, useState } from 'react';
import { useLocation } from 'react-router';

import { useSession } from '../api/session-context';

/** `useState` for unsaved input that no form holds. A changed value is kept as a draft. */
export function useDraftState<Value>(name: string, initialValue: Value) {
  const restoredDraft = useRestoredDraft(name) as { value: Value } | undefined;
  const [value, setValue] = useState(restoredDraft ? restoredDraft.value : initialValue);
  useSaveDraftOnExpiry(name, isEqual(value, initialValue) ? undefined : { value });
  return [value, setValue] as const;
}

/**
 * Saves `draft` when the session's expiry unmounts the component. It stays in memory while nobody
 * is signed in, so it must not hold an applicant's record.
 */
export function useSaveDraftOnExpiry(name: string, draft: object | undefined): void {
  const { drafts, getExpiredMemberId } = useSession();
  const key = useDraftKey(name);
  useEffect(() => {
    // A draft is restored once.
    drafts.delete(key);
    return () => {
      if (draft && getExpiredMemberId()) drafts.set(key, draft);
    };
  }, [draft, drafts, getExpiredMemberId, key]);
}

/** The draft that was saved on this page under `name` before the component mounted. */
export function useRestoredDraft(name: string): object | undefined {
  const { drafts } = useSession();
  const [draft] = useState(drafts.get(useDraftKey(name)));
  return draft;
}

function useDraftKey(name: string): string {
  return `${useLocation().pathname}#${name}`;
}
