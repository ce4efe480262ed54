import { render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { Notice } from './notice';

test('screen readers speak an announced notice', () => {
  render(<Notice isAnnounced message="Not saved" />);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Not saved');
});
