import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { showHint } from '../components/common/notices';
import { useDevice } from '../contexts/DeviceContext';

const SHORTEST_TAP_MS = 80;
const PRESS_FOLLOWS_TOUCH_MS = 500;
const DOUBLE_TAP = { ms: 500, distance: 48 };

// Shared, because the second of two taps lands on whatever the first one opened.
let lastTap = null;

const timeOf = event => event.nativeEvent.timestamp ?? event.timeStamp;

const isRepeat = tap =>
  lastTap !== null &&
  Math.abs(tap.startedAt - lastTap.endedAt) < DOUBLE_TAP.ms &&
  Math.hypot(tap.x - lastTap.x, tap.y - lastTap.y) < DOUBLE_TAP.distance;

const touchOf = event => {
  const { touches } = event.nativeEvent;
  const { pageX: x, pageY: y } = touches[0];
  return { x, y, startedAt: timeOf(event), contacts: touches.length };
};

/** For a gesture's `onTouchStart`: a tap too many must not press what it opens. */
export const noteTap = event => {
  lastTap = { ...touchOf(event), endedAt: timeOf(event) };
};

/**
 * Pressable props that take a run of taps as one and, on a destructive control,
 * ignore a brush or a palm. Only touches are judged: a screen reader, a switch
 * or a keyboard presses without one, and always gets through.
 */
export const useStrayTapGuard = (onPress, isDestructive) => {
  const { t } = useTranslation();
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

  const isDeliberate = tap => {
    // A palm lands as several contacts or as one wide one.
    if (tap.contacts > 1 || device.touch.isPalm()) {
      return false;
    }
    const isBrush = tap.endedAt - tap.startedAt < SHORTEST_TAP_MS;
    if (isBrush) {
      // To someone with a light finger the button would seem broken.
      showHint(t('pressLonger'));
    }
    return !isBrush;
  };

  return {
    onTouchStart: event => {
      touch.current = touchOf(event);
    },
    onTouchEnd: event => {
      touch.current &&= { ...touch.current, endedAt: timeOf(event) };
    },
    onTouchCancel: () => {
      touch.current = null;
    },
    onPress: event => {
      const tap = takeTapBehind(event);
      if (tap && isRepeat(tap)) {
        lastTap = tap;
      } else if (!tap || !isDestructive || isDeliberate(tap)) {
        lastTap = tap;
        onPress(event);
      }
    },
  };
};
