import { useTranslation } from 'react-i18next';
import { checkIn, endNow, extend, nextFreeSlot } from '@sidelight/rules';
import { showHint } from '../components/common';
import { dotted } from '../utils/dotted';
import { useActions } from './useActions';
import { useClock } from './useClock';
import { useFormat } from './useFormat';

/**
 * The taps that change the room. What is drawn may be a minute old, so each asks
 * the rules again at the moment of the tap, and answers whether it went ahead.
 */
export const useRoomActions = ({ room, bookings, known }) => {
  const { t } = useTranslation('room');
  const actions = useActions();
  const format = useFormat();
  const clock = useClock();

  const unless = (refusal, queue) => {
    if (refusal) {
      showHint(t(`refusal.${refusal}`));
    } else {
      queue();
    }
    return !refusal;
  };
  const refusalOf = (rule, booking, minutes) =>
    rule(booking, {
      at: clock.now(),
      bookings,
      minutes,
      timezone: room.timezone,
    }).refusal;

  return {
    book: (minutes, title = '') => {
      const slot = nextFreeSlot(bookings, clock.now(), minutes, known);
      return unless(!slot && 'conflict', () =>
        actions.create({
          start: slot.start,
          end: slot.end,
          title: title.trim() || t('adHocTitle'),
        }),
      );
    },
    checkIn: booking =>
      unless(refusalOf(checkIn, booking), () => {
        actions.checkIn(booking);
        // The next meeting's card goes with its button, and would leave no sign.
        const times = format.range(booking.start, booking.end);
        showHint(dotted(t('meeting.checkedIn'), times), { tone: 'free' });
      }),
    extend: (booking, minutes) =>
      unless(refusalOf(extend, booking, minutes), () =>
        actions.extend(booking, minutes),
      ),
    end: booking =>
      unless(refusalOf(endNow, booking), () => actions.end(booking)),
  };
};
