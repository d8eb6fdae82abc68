import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 30_000 });

// The real provider renders nothing until the native side reports the insets.
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Animations and the query cache set timers that would outlive a test.
jest.useFakeTimers();
