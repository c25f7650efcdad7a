import { useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MAX_SCALE = 6;
const STEP_SCALE = 2.5;

export interface Size {
  width: number;
  height: number;
}

/** Limits `offset` so that scaled content leaves no gap at a frame's edge. */
function clampOffset(offset: number, contentLength: number, length: number) {
  'worklet';
  const limit = Math.max(0, (contentLength - length) / 2);
  return Math.min(limit, Math.max(-limit, offset));
}

/** Pinch, drag and double tap for `content` that is centred in `frame`. */
export function useZoom(frame: Size, content: Size) {
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const [isZoomed, setIsZoomed] = useState(false);

  /** Returns the offsets that keep the frame's point (x, y) still. */
  function getOffsets(nextScale: number, x: number, y: number) {
    'worklet';
    const ratio = nextScale / scale.get();
    const focusX = x - frame.width / 2;
    const focusY = y - frame.height / 2;
    return {
      x: clampOffset(
        focusX + (offsetX.get() - focusX) * ratio,
        content.width * nextScale,
        frame.width,
      ),
      y: clampOffset(
        focusY + (offsetY.get() - focusY) * ratio,
        content.height * nextScale,
        frame.height,
      ),
    };
  }

  function toggleZoomAt(x: number, y: number) {
    'worklet';
    const nextScale = scale.get() > 1 ? 1 : STEP_SCALE;
    const offsets = getOffsets(nextScale, x, y);
    offsetX.set(withTiming(offsets.x));
    offsetY.set(withTiming(offsets.y));
    scale.set(withTiming(nextScale));
    scheduleOnRN(setIsZoomed, nextScale > 1);
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const nextScale = Math.min(
        MAX_SCALE,
        Math.max(1, scale.get() * scaleChange),
      );
      const offsets = getOffsets(nextScale, focalX, focalY);
      offsetX.set(offsets.x);
      offsetY.set(offsets.y);
      scale.set(nextScale);
    })
    .onEnd(() => scheduleOnRN(setIsZoomed, scale.get() > 1));

  // Disabled until zoomed, so that iOS can swipe back.
  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const width = content.width * scale.get();
      const height = content.height * scale.get();
      offsetX.set(clampOffset(offsetX.get() + changeX, width, frame.width));
      offsetY.set(clampOffset(offsetY.get() + changeY, height, frame.height));
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(16)
    .onStart(({ x, y }) => toggleZoomAt(x, y));

  const style = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  return {
    gesture: Gesture.Simultaneous(pinch, pan, doubleTap),
    style,
    isZoomed,
    toggleZoom: () => toggleZoomAt(frame.width / 2, frame.height / 2),
  };
}
