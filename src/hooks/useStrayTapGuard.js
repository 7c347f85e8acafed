import { useRef } from 'react';
import { useDevice } from '../contexts/DeviceContext';

const SHORTEST_TAP_MS = 80;
const PRESS_FOLLOWS_TOUCH_MS = 500;
const DOUBLE_TAP = { ms: 300, distance: 32 };

// Shared, because the second of two taps lands on whatever the first one opened.
let lastTap = null;

const timeOf = event => event.nativeEvent.timestamp ?? event.timeStamp;

const isSecondOfTwo = tap =>
  lastTap !== null &&
  Math.abs(tap.startedAt - lastTap.endedAt) < DOUBLE_TAP.ms &&
  Math.hypot(tap.x - lastTap.x, tap.y - lastTap.y) < DOUBLE_TAP.distance;

/**
 * Pressable props that take a double tap as one and, on a destructive control,
 * ignore a brush or a palm. Only touches are judged: a screen reader, a switch
 * or a keyboard presses without one, and always gets through.
 */
export const useStrayTapGuard = (onPress, isDestructive) => {
  const device = useDevice();
  const touch = useRef(null);

  const takeTapBehind = press => {
    const tap = touch.current && { endedAt: timeOf(press), ...touch.current };
    touch.current = null;
    // An older touch slid off the control and pressed nothing.
    return tap && Math.abs(timeOf(press) - tap.endedAt) < PRESS_FOLLOWS_TOUCH_MS
      ? tap
      : null;
  };

  // A palm lands as several contacts or as one wide one.
  const isBrushOrPalm = tap =>
    tap.endedAt - tap.startedAt < SHORTEST_TAP_MS ||
    tap.contacts > 1 ||
    device.touch.isPalm();

  return {
    onTouchStart: event => {
      const { touches } = event.nativeEvent;
      const { pageX: x, pageY: y } = touches[0];
      touch.current = {
        x,
        y,
        startedAt: timeOf(event),
        contacts: touches.length,
      };
    },
    onTouchEnd: event => {
      touch.current &&= { ...touch.current, endedAt: timeOf(event) };
    },
    onTouchCancel: () => {
      touch.current = null;
    },
    onPress: event => {
      const tap = takeTapBehind(event);
      if (
        tap &&
        (isSecondOfTwo(tap) || (isDestructive && isBrushOrPalm(tap)))
      ) {
        return;
      }
      lastTap = tap;
      onPress();
    },
  };
};
