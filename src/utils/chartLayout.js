const PADDING = { horizontal: 6, top: 10, bottom: 24 };
// The vertical axis spans at least this share of the balance, so that a trivial change looks flat.
const MIN_SPAN_RATIO = 0.05;
// A threshold further than this many spans from the balances would flatten their line.
const MAX_THRESHOLD_DISTANCE_RATIO = 1.5;
const LABEL_SAMPLE_COUNT = 24;
const LABEL_MARGIN = 3;

function isThresholdInRange(values, thresholdCents) {
  const [min, max] = [Math.min(...values), Math.max(...values)];
  const distance = Math.max(min - thresholdCents, thresholdCents - max);
  return (
    thresholdCents > 0 && (min === max || distance <= (max - min) * MAX_THRESHOLD_DISTANCE_RATIO)
  );
}

function getDomain(values) {
  const [min, max] = [Math.min(...values), Math.max(...values)];
  const span = Math.max(max - min, max * MIN_SPAN_RATIO, 1);
  return { bottom: Math.max(0, (min + max - span) / 2), span };
}

/**
 * Maps at least two balances, in cents, to points in a `width` by `height` area.
 * `thresholdY` is null when the threshold is off, or too far from the balances to share their scale.
 */
export function buildChartLayout({ values, thresholdCents, width, height }) {
  const hasThreshold = isThresholdInRange(values, thresholdCents);
  const { bottom, span } = getDomain(hasThreshold ? [...values, thresholdCents] : values);
  const plotHeight = height - PADDING.top - PADDING.bottom;
  const step = (width - 2 * PADDING.horizontal) / (values.length - 1);
  const scaleY = (cents) => PADDING.top + plotHeight * (1 - (cents - bottom) / span);

  const points = values.map((cents, index) => ({
    x: PADDING.horizontal + index * step,
    y: scaleY(cents),
  }));
  const linePath = `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;

  return {
    points,
    linePath,
    areaPath: `${linePath}V${height}H${PADDING.horizontal}Z`,
    thresholdY: hasThreshold ? scaleY(thresholdCents) : null,
  };
}

function getFractionalIndex(points, x) {
  const index = (x - points[0].x) / (points[1].x - points[0].x);
  return Math.min(Math.max(index, 0), points.length - 1);
}

export function findNearestIndex(points, x) {
  return Math.round(getFractionalIndex(points, x));
}

function interpolateY(points, x) {
  const index = getFractionalIndex(points, x);
  const [before, after] = [points[Math.floor(index)], points[Math.ceil(index)]];
  return before.y + (after.y - before.y) * (index % 1);
}

function isCrossedByLine(points, { left, top }, { width, height }) {
  const samples = Array.from({ length: LABEL_SAMPLE_COUNT + 1 }, (_, index) =>
    interpolateY(points, left + (width * index) / LABEL_SAMPLE_COUNT),
  );
  return Math.min(...samples) < top + height && Math.max(...samples) > top;
}

/** Returns the first position beside the threshold line that the balance line does not cross. */
export function positionThresholdLabel({ points, thresholdY }, labelSize) {
  const [firstLeft, lastLeft] = [
    points[0].x,
    points.at(-1).x - labelSize.width - 2 * PADDING.horizontal,
  ];
  const tops = [thresholdY + LABEL_MARGIN, thresholdY - LABEL_MARGIN - labelSize.height];
  const candidates = [firstLeft, (firstLeft + lastLeft) / 2, lastLeft].flatMap((left) =>
    tops.filter((top) => top >= 0).map((top) => ({ left, top })),
  );
  return (
    candidates.find((position) => !isCrossedByLine(points, position, labelSize)) ?? candidates[0]
  );
}
