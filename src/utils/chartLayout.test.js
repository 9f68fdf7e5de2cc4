import { buildChartLayout, findNearestIndex, positionThresholdLabel } from './chartLayout';

const SIZE = { width: 312, height: 104 };

function buildLayout(values, thresholdCents = 0) {
  return buildChartLayout({ values, thresholdCents, ...SIZE });
}

test.each([
  ['a new wallet', [0, 0, 0]],
  ['a flat line', [50000, 50000, 50000]],
  ['one spike', [100, 100000000, 100]],
])('keeps every point of %s inside the chart', (_name, values) => {
  const { points } = buildLayout(values);

  expect(points.filter(({ y }) => y > 0 && y < SIZE.height)).toHaveLength(values.length);
});

test('draws an empty wallet below a flat positive balance', () => {
  expect(buildLayout([0, 0]).points[0].y).toBeGreaterThan(buildLayout([500, 500]).points[0].y);
});

test('draws a five-dollar change in a million as flat', () => {
  const [first, last] = buildLayout([100000000, 99999500]).points;

  expect(last.y).toBeCloseTo(first.y, 0);
});

test('draws the threshold level with a balance of the same amount', () => {
  const { points, thresholdY } = buildLayout([900000, 500000, 300000], 500000);

  expect(thresholdY).toBe(points[1].y);
});

test('omits a threshold line that would flatten the balances', () => {
  expect(buildLayout([9000000, 9500000], 100000).thresholdY).toBeNull();
});

test.each([
  [-40, 0],
  [170, 1],
  [900, 2],
])('maps x=%i to index %i', (x, expected) => {
  expect(findNearestIndex(buildLayout([1, 2, 3]).points, x)).toBe(expected);
});

test('moves the threshold label above its line when the balance runs just below', () => {
  const layout = buildLayout([450, 450, 450, 450, 1000, 0], 500);

  const { top } = positionThresholdLabel(layout, { width: 90, height: 16 });

  expect(top).toBeLessThan(layout.thresholdY);
});
