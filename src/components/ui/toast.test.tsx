import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { Button } from './button';
import { ToastProvider, useToast } from './toast';

const onUndo = jest.fn();

function RemoveButton() {
  const { showToast } = useToast();
  return (
    <Button
      label="Remove"
      onPress={() => showToast({ message: 'Removed', action: { label: 'Undo', onPress: onUndo } })}
    />
  );
}

beforeEach(() => {
  jest.useFakeTimers();
  render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <ToastProvider>
        <RemoveButton />
      </ToastProvider>
    </SafeAreaInsetsContext>,
  );
  fireEvent.press(screen.getByRole('button', { name: 'Remove' }));
});

afterEach(() => jest.useRealTimers());

test('the action runs and dismisses the toast', () => {
  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));
  expect(onUndo).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Removed')).toBeNull();
});

test('a toast disappears after six seconds', () => {
  act(() => jest.advanceTimersByTime(6000));
  expect(screen.queryByText('Removed')).toBeNull();
});

test('a new toast restarts the timeout', () => {
  act(() => jest.advanceTimersByTime(4000));
  fireEvent.press(screen.getByRole('button', { name: 'Remove' }));
  act(() => jest.advanceTimersByTime(4000));
  expect(screen.getByText('Removed')).toBeOnTheScreen();
});
