import type { Network } from '@farm/app/src/services/network';

export const browserNetwork: Network = {
  subscribe: (listener) => {
    const subscription = new AbortController();
    const reportState = () => listener(navigator.onLine);
    addEventListener('online', reportState, { signal: subscription.signal });
    addEventListener('offline', reportState, { signal: subscription.signal });
    reportState();
    return () => subscription.abort();
  },
};
