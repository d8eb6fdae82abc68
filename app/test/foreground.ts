import { focusManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';

/** Resolves once the queries that were stale have been refetched. */
export async function bringToForeground() {
  await act(async () => {
    focusManager.setFocused(false);
    focusManager.setFocused(true);
    await jest.advanceTimersByTimeAsync(100);
  });
  // The render above starts the queries that depend on the refetched ones.
  await act(() => jest.advanceTimersByTimeAsync(100));
}
