import { darkPalette, lightPalette } from './palette';

const MIN_CONTRAST_RATIO = 4.5;
const TONES = ['primary', 'success', 'warning', 'danger', 'neutral'];
const COLOR_PAIRS = [
  ...['text', ...TONES].flatMap((color) => [
    [color, 'screen'],
    [color, 'surface'],
  ]),
  ...TONES.map((tone) => [tone, `${tone}Tint`]),
  ['textSecondary', 'track'],
  ['text', 'raised'],
  ['onButton', 'button'],
  ['onButton', 'countBadge'],
  ['onButton', 'offlineBanner'],
  ['onInverse', 'inverse'],
];

// Relative luminance as WCAG 2 defines it.
function computeLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexByte) => {
    const channel = parseInt(hexByte, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrastRatio(hexColors) {
  const luminances = hexColors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each([
  ['light', lightPalette],
  ['dark', darkPalette],
])('every text colour of the %s palette is readable on its background', (_name, palette) => {
  const failingPairs = COLOR_PAIRS.filter(
    (pair) => computeContrastRatio(pair.map((color) => palette[color])) < MIN_CONTRAST_RATIO,
  );

  expect(failingPairs).toEqual([]);
});
