import { render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { TextField } from './TextField';

test('announces an error with the label of its field', () => {
  render(<TextField label="BSB" error="A BSB has 6 digits." />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'BSB. A BSB has 6 digits.',
  );
});
