import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import type { Network } from '../services/network';

/** Makes stale queries refetch when the connection returns or the app comes to the foreground. */
export function connectQueriesToDevice(network: Network): void {
  onlineManager.setEventListener(network.subscribe);
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) =>
      setFocused(state === 'active'),
    );
    return () => subscription.remove();
  });
}
