import { act, renderHook } from '@testing-library/react-native';

import { useDebouncedQuery } from './use-search';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function advanceTime(milliseconds) {
  act(() => jest.advanceTimersByTime(milliseconds));
}

test('the trimmed text becomes the query after 300 ms', () => {
  const { result } = renderHook(useDebouncedQuery, { initialProps: ' a ' });
  advanceTime(300);
  expect(result.current).toBe('a');
});

test('each keystroke restarts the delay', () => {
  const { result, rerender } = renderHook(useDebouncedQuery, { initialProps: 'a' });
  advanceTime(299);
  rerender('aa');
  advanceTime(299);
  expect(result.current).toBe('');
});

test('an emptied field clears the query without the delay', () => {
  const { result, rerender } = renderHook(useDebouncedQuery, { initialProps: 'a' });
  advanceTime(300);
  rerender('');
  advanceTime(0);
  expect(result.current).toBe('');
});
