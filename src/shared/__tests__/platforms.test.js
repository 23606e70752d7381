import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { ErrorText, Text } from '../components';
import { Input } from '../forms';

it('selects an input’s text on focus except on Android', () => {
  render(<Input label="Calories" selectTextOnFocus />);

  expect(screen.getByLabelText('Calories')).toHaveProp(
    'selectTextOnFocus',
    Platform.select({ ios: true, android: false }),
  );
});

it('announces an error only on iOS, which has no live regions', () => {
  render(<ErrorText message="Enter a weight." />);

  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual(
    Platform.select({ ios: [['Enter a weight.']], android: [] }),
  );
});

it('makes text with aria-live a native live region', () => {
  render(<Text aria-live="polite">2 of 6</Text>);

  expect(screen.getByText('2 of 6')).toHaveProp('accessibilityLiveRegion', 'polite');
});
