import { render, screen } from '@testing-library/react-native';

import { AmountField } from './AmountField';

function renderInRegion(formattedHalf) {
  const formatNumber = jest
    .spyOn(Number.prototype, 'toLocaleString')
    .mockReturnValue(formattedHalf);
  render(<AmountField label="Amount" value="" />);
  formatNumber.mockRestore();
  return screen.getByLabelText('Amount');
}

test('opens the decimal keypad where the separator is a full stop', () => {
  expect(renderInRegion('0.5')).toHaveProp('inputMode', 'decimal');
});

test('opens a keyboard with a full stop where the separator is a comma', () => {
  expect(renderInRegion('0,5')).toHaveProp('keyboardType', 'numbers-and-punctuation');
});
