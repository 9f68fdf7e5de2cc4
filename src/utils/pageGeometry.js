const TARGET_TEXT_HEIGHT = 18;
const HIGHLIGHT_PADDING = 4;
const VIEWPORT_MARGIN = 12;

// A label usually stands left of its value, so most of the spare width goes to that side.
const LEFT_CONTEXT_SHARE = 0.75;

/**
 * Positions a page behind `viewport` so that the box at `location` is legible. Returns the frames
 * of the page and of the box's highlight, in points from the viewport's top left corner.
 */
export function calculateCrop(page, location, viewport) {
  const legibleScale = TARGET_TEXT_HEIGHT / (location.height * page.height);
  const fittingScale = (viewport.width - 2 * VIEWPORT_MARGIN) / (location.width * page.width);
  const scale = Math.min(Math.max(legibleScale, viewport.width / page.width), fittingScale);

  const width = page.width * scale;
  const height = page.height * scale;
  const box = {
    left: location.left * width,
    top: location.top * height,
    width: location.width * width,
    height: location.height * height,
  };
  const preferredLeft = (viewport.width - box.width) * LEFT_CONTEXT_SHARE - box.left;
  const preferredTop = (viewport.height - box.height) / 2 - box.top;
  const left = Math.min(0, Math.max(preferredLeft, viewport.width - width));
  const top = Math.min(0, Math.max(preferredTop, viewport.height - height));

  return {
    pageFrame: { left, top, width, height },
    highlightFrame: {
      left: left + box.left - HIGHLIGHT_PADDING,
      top: top + box.top - HIGHLIGHT_PADDING,
      width: box.width + 2 * HIGHLIGHT_PADDING,
      height: box.height + 2 * HIGHLIGHT_PADDING,
    },
  };
}

/** Returns the largest size with the page's aspect ratio that fits in `viewport`. */
export function fitPage(page, viewport) {
  const scale = Math.min(viewport.width / page.width, viewport.height / page.height);
  return { width: page.width * scale, height: page.height * scale };
}

/** Limits a centred page's translation on one axis, so that no edge moves inside the viewport. */
export function clampTranslation(translation, pageLength, viewportLength) {
  'worklet';
  const limit = Math.max(0, (pageLength - viewportLength) / 2);
  return Math.min(limit, Math.max(-limit, translation));
}
