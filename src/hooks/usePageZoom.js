import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { clampTranslation } from '../utils/pageGeometry';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;
const SWIPE_DISTANCE = 60;
const FITTED = { scale: 1, x: 0, y: 0 };

/**
 * Pinch, drag and double-tap zoom for a page that is centred in `viewport`. A sideways swipe on the
 * fitted page calls `onSwipe` with 1 for the next page or -1 for the previous one.
 */
export function usePageZoom(page, viewport, onSwipe) {
  const transform = useSharedValue(FITTED);
  const { width, height } = viewport;

  function constrainTransform(scale, x, y) {
    'worklet';
    return {
      scale,
      x: clampTranslation(x, page.width * scale, width),
      y: clampTranslation(y, page.height * scale, height),
    };
  }

  /** Keeps the page's point under (`focalX`, `focalY`) in place. */
  function scaleAround(factor, focalX, focalY) {
    'worklet';
    const { scale, x, y } = transform.get();
    const nextScale = Math.min(MAX_SCALE, Math.max(1, scale * factor));
    const ratio = nextScale / scale;
    const offsetX = focalX - width / 2;
    const offsetY = focalY - height / 2;
    return constrainTransform(
      nextScale,
      offsetX + (x - offsetX) * ratio,
      offsetY + (y - offsetY) * ratio,
    );
  }

  const pinch = Gesture.Pinch().onChange((event) => {
    transform.set(scaleAround(event.scaleChange, event.focalX, event.focalY));
  });

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange((event) => {
      const { scale, x, y } = transform.get();
      transform.set(constrainTransform(scale, x + event.changeX, y + event.changeY));
    })
    .onEnd((event) => {
      if (transform.get().scale === 1 && Math.abs(event.translationX) > SWIPE_DISTANCE) {
        scheduleOnRN(onSwipe, event.translationX < 0 ? 1 : -1);
      }
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(20)
    .onEnd((event) => {
      const isZoomed = transform.get().scale > 1;
      transform.set(
        withTiming(isZoomed ? FITTED : scaleAround(DOUBLE_TAP_SCALE, event.x, event.y)),
      );
    });

  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return {
    gesture: Gesture.Simultaneous(pinch, pan, doubleTap),
    zoomStyle,
    zoomBy: (factor) => transform.set(withTiming(scaleAround(factor, width / 2, height / 2))),
    resetZoom: () => transform.set(FITTED),
  };
}
