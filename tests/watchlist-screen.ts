import { fireEvent, screen } from '@testing-library/react-native';
import { configureReanimatedLogger, ReanimatedLogLevel } from 'react-native-reanimated';

import { renderApp } from './render-app';

// Under Jest a scroll view has no native tag, which Reanimated warns about for every sortable list.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

const ROW_NAME = /^\w+, \w+ Inc\./;

export async function openWatchlist() {
  const app = await renderApp('/watchlist', { isSignedIn: true });
  await screen.findAllByRole('button', { name: ROW_NAME });
  return app;
}

export function getRow(ticker: string) {
  return screen.getByRole('button', { name: new RegExp(`^${ticker}, `) });
}

export function getRowTickers() {
  return screen
    .queryAllByRole('button', { name: ROW_NAME })
    .map((row) => row.props.accessibilityLabel.split(',')[0]);
}

export function runRowAction(ticker: string, actionName: 'moveUp' | 'moveDown' | 'remove') {
  fireEvent(getRow(ticker), 'accessibilityAction', { nativeEvent: { actionName } });
}

export function muteAlerts(ticker: string) {
  fireEvent(screen.getByLabelText(`Alerts for ${ticker}`), 'valueChange', false);
}
