import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 30_000 });

// The real provider renders nothing until the native side reports the insets.
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// React's scheduler has captured the preset's `performance`, a mock that reads the real time and
// records every call. On the fake time, it never yields because the machine is slow.
performance.now = () => Date.now();

// Animations and the query cache set timers that would outlive a test. The system time differs
// from that of `renderApp`'s clock, so that a test can tell which of them the app reads.
jest.useFakeTimers({ now: new Date('2026-07-01T09:00:00Z') });
