import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { buildCandle } from '@tests/builders';
import * as Haptics from 'expo-haptics';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { CandlestickChart } from './candlestick-chart';
import * as paths from './paths';

jest.mock('expo-haptics', () => ({ selectionAsync: jest.fn() }));

const CANDLES = [
  buildCandle({ date: '2027-01-07', open: 101.5, high: 112, low: 98, close: 110, volume: 48_240_000 }),
  buildCandle({ date: '2027-01-08', open: 110, high: 125, low: 108, close: 121 }),
];

function renderChart() {
  render(<CandlestickChart candles={CANDLES} currency="USD" />);
  fireEvent(screen.getByRole('img'), 'layout', { nativeEvent: { layout: { width: 320 } } });
}

// fireGestureHandler always ends the gesture, which would hide the crosshair before the assertion.
function fireCrosshairEvent(handlerName, x = 0) {
  act(() => getByGestureTestId('crosshair').handlers[handlerName]({ x }));
}

test('screen readers get a summary of the prices', () => {
  renderChart();
  expect(screen.getByRole('img')).toHaveAccessibleName(
    'Price chart. From $110.00 on Jan 7 to $121.00 on Jan 8, with a high of $125.00 and a low of $98.00.',
  );
});

test('holding shows the date and values of the candle under the finger', () => {
  renderChart();
  fireCrosshairEvent('onStart', 10);
  expect(screen.getByRole('img')).toHaveTextContent(
    /Thu, Jan 7, 2027Open101.50High112.00Low98.00Close110.00Volume48.2M/,
  );
});

test('releasing hides the crosshair', () => {
  renderChart();
  fireCrosshairEvent('onStart', 10);
  fireCrosshairEvent('onFinalize');
  expect(screen.queryByText('Thu, Jan 7, 2027')).toBeNull();
});

test('dragging gives one haptic tick per candle', () => {
  renderChart();
  fireCrosshairEvent('onStart', 10);
  fireCrosshairEvent('onUpdate', 20);
  fireCrosshairEvent('onUpdate', 250);
  expect(Haptics.selectionAsync).toHaveBeenCalledTimes(2);
});

test('moving the crosshair redraws no candle', () => {
  const buildCandlePaths = jest.spyOn(paths, 'buildCandlePaths');
  renderChart();
  fireCrosshairEvent('onStart', 10);
  fireCrosshairEvent('onUpdate', 250);
  expect(buildCandlePaths).toHaveBeenCalledTimes(1);
});
