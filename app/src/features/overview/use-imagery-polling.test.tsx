import { useIsFocused } from '@react-navigation/native';
import { act, renderHook } from '@testing-library/react-native';

import { useImageryPolling } from './use-imagery-polling';

jest.mock('@react-navigation/native', () => ({ useIsFocused: jest.fn(() => true) }));

test('polling that has ended does not restart when the screen is focused again', async () => {
  const query = { data: [], refetch: jest.fn() };
  const { rerender } = renderHook(({ isReading }) => useImageryPolling(query, isReading), {
    initialProps: { isReading: true },
  });
  rerender({ isReading: false });
  await act(() => jest.advanceTimersByTimeAsync(60_000));
  query.refetch.mockClear();

  for (const isFocused of [false, true]) {
    useIsFocused.mockReturnValue(isFocused);
    rerender({ isReading: false });
  }
  await act(() => jest.advanceTimersByTimeAsync(60_000));

  expect(query.refetch).not.toHaveBeenCalled();
});
