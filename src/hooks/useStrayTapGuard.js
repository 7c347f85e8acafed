import { useRef } from 'react';

const SHORTEST_TAP_MS = 80;
const PALM_RADIUS = 40;
const PRESS_FOLLOWS_TOUCH_MS = 500;

const timeOf = event => event.nativeEvent.timestamp ?? event.timeStamp;

// A palm lands as several contacts, or as one wide one where the size is reported.
const isPalm = ({ nativeEvent: { touches } }) =>
  touches.length > 1 || touches[0]?.radiusX > PALM_RADIUS;

/**
 * Pressable props that ignore a brush or a palm. Only touches are judged: a
 * screen reader, a switch or a keyboard presses without one, and always gets through.
 */
export const useStrayTapGuard = onPress => {
  const touch = useRef(null);

  const isStray = event => {
    const { startedAt, endedAt = timeOf(event), palm } = touch.current;
    const causedPress =
      Math.abs(timeOf(event) - endedAt) < PRESS_FOLLOWS_TOUCH_MS;
    return causedPress && (palm || endedAt - startedAt < SHORTEST_TAP_MS);
  };
  const note = facts => {
    touch.current &&= { ...touch.current, ...facts };
  };

  return {
    onTouchStart: event => {
      touch.current = { startedAt: timeOf(event), palm: isPalm(event) };
    },
    onTouchMove: event => isPalm(event) && note({ palm: true }),
    onTouchEnd: event => note({ endedAt: timeOf(event) }),
    onTouchCancel: () => {
      touch.current = null;
    },
    onPress: event => {
      const stray = touch.current && isStray(event);
      touch.current = null;
      if (!stray) {
        onPress();
      }
    },
  };
};
