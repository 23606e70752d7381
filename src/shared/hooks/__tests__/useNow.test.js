import { act, renderHook } from '@testing-library/react-native';
import { useEffect } from 'react';

import { ClockProvider, useToday } from '../useNow';

function useTodayWithSlowRender() {
  useEffect(() => {
    jest.setSystemTime(new Date('2027-01-12T00:00:00.100'));
  }, []);
  return useToday();
}

it('moves to the new date when midnight passes during a render', () => {
  jest.useFakeTimers({ now: new Date('2027-01-11T23:59:59.900') });
  const { result } = renderHook(useTodayWithSlowRender, { wrapper: ClockProvider });

  act(() => jest.advanceTimersByTime(100));

  expect(result.current).toBe('2027-01-12');
});
