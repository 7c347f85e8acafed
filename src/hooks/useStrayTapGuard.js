import { useRef } from 'react';
import { useDevice } from '../contexts/DeviceContext';

const SHORTEST_TAP_MS = 80;
const PRESS_FOLLOWS_TOUCH_MS = 500;

const timeOf = event => event.nativeEvent.timestamp ?? event.timeStamp;

/**
 * Pressable props that ignore a brush or a palm. Only touches are judged: a
 * screen reader, a switch or a keyboard presses without one, and always gets through.
 */
export const useStrayTapGuard = onPress => {
  const device = useDevice();
  const touch = useRef(null);

  const isStray = event => {
    const { startedAt, endedAt = timeOf(event), contacts } = touch.current;
    // A palm lands as several contacts or as one wide one.
    const palm = contacts > 1 || device.touch.isPalm();
    const causedPress =
      Math.abs(timeOf(event) - endedAt) < PRESS_FOLLOWS_TOUCH_MS;
    return causedPress && (palm || endedAt - startedAt < SHORTEST_TAP_MS);
  };

  return {
    onTouchStart: event => {
      touch.current = {
        startedAt: timeOf(event),
        contacts: event.nativeEvent.touches.length,
      };
    },
    onTouchEnd: event => {
      touch.current &&= { ...touch.current, endedAt: timeOf(event) };
    },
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
