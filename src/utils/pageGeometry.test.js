import { calculateCrop, clampTranslation, fitPage } from './pageGeometry';

const PAGE = { width: 1414, height: 2000 };
const VIEWPORT = { width: 320, height: 52 };

test.each([
  ['in the middle', { left: 0.4, top: 0.5, width: 0.1, height: 0.012 }],
  ['near the top left corner', { left: 0.02, top: 0.01, width: 0.1, height: 0.012 }],
  ['near the bottom right corner', { left: 0.88, top: 0.98, width: 0.1, height: 0.012 }],
  ['that spans the page', { left: 0.05, top: 0.1, width: 0.9, height: 0.012 }],
])('keeps the whole highlight of a box %s in view', (_description, location) => {
  const { left, top, width, height } = calculateCrop(PAGE, location, VIEWPORT).highlightFrame;

  expect(Math.min(left, top)).toBeGreaterThanOrEqual(0);
  expect(left + width).toBeLessThanOrEqual(VIEWPORT.width);
  expect(top + height).toBeLessThanOrEqual(VIEWPORT.height);
});

test("centres the highlight on the field's position in the page", () => {
  const location = { left: 0.4, top: 0.5, width: 0.2, height: 0.02 };

  const { pageFrame, highlightFrame } = calculateCrop(PAGE, location, VIEWPORT);

  expect(highlightFrame.left + highlightFrame.width / 2).toBeCloseTo(
    pageFrame.left + pageFrame.width * 0.5,
  );
  expect(highlightFrame.top + highlightFrame.height / 2).toBeCloseTo(
    pageFrame.top + pageFrame.height * 0.51,
  );
});

test('fits a page by its limiting side', () => {
  expect(fitPage({ width: 1000, height: 2000 }, { width: 400, height: 500 })).toEqual({
    width: 250,
    height: 500,
  });
});

test('stops a zoomed page at its edge', () => {
  expect(clampTranslation(-900, 1000, 400)).toBe(-300);
});

test('keeps a page that fits centred', () => {
  expect(clampTranslation(50, 300, 400)).toBe(0);
});
