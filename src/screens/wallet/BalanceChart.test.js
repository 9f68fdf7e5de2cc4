import { act, fireEvent, render, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { buildDailyBalances } from '../../../dev/fakes/server/wallet';
import { BalanceChart } from './BalanceChart';
import { ChartPlot } from './ChartPlot';

jest.mock('./ChartPlot', () => ({ ChartPlot: jest.fn(() => null) }));
jest.mock('expo-haptics', () => ({ selectionAsync: jest.fn(async () => {}) }));

const CHART_WIDTH = 312;

function renderChart() {
  const { items } = buildDailyBalances([10000, 20000, 5000, 40000, 50000, 90000, 70000]);
  render(<BalanceChart balances={items} thresholdCents={15000} />, {
    wrapper: GestureHandlerRootView,
  });
  fireEvent(screen.getByRole('img'), 'layout', { nativeEvent: { layout: { width: CHART_WIDTH } } });
  jest.clearAllMocks();
}

// fireGestureHandler always ends the gesture, and the cursor exists only during one.
function dragTo(x) {
  act(() => getByGestureTestId('balance-chart-drag').handlers.onUpdate({ x }));
}

test('has a spoken summary', () => {
  renderChart();

  expect(screen.getByRole('img')).toHaveAccessibleName(
    'Balance over 7 days, from A$100.00 to A$700.00. Lowest A$50.00, highest A$900.00. Alert at A$150.',
  );
});

test('shows the date and balance under the finger', () => {
  renderChart();

  dragTo(CHART_WIDTH / 2);

  expect(screen.getByText('Sat 9 Jan')).toBeOnTheScreen();
  expect(screen.getByText('A$400.00')).toBeOnTheScreen();
});

test('plays one haptic for each day reached', () => {
  renderChart();

  [0, 5, 56, 60].forEach(dragTo);

  expect(Haptics.selectionAsync).toHaveBeenCalledTimes(2);
});

test('does not redraw the plot during a drag', () => {
  renderChart();

  [0, 100, 200].forEach(dragTo);

  expect(ChartPlot).not.toHaveBeenCalled();
});
