import { render, screen } from '@testing-library/react-native';

import { Switch } from './switch';

test('the native switch receives its label and state', () => {
  render(<Switch label="Push notifications" value onValueChange={jest.fn()} />);
  expect(screen.getByRole('switch', { checked: true })).toHaveProp(
    'accessibilityLabel',
    'Push notifications',
  );
});

test('the native switch is centred in its row', () => {
  render(<Switch label="Push notifications" value onValueChange={jest.fn()} />);
  expect(screen.getByRole('switch')).toHaveStyle({ alignSelf: 'center' });
});
