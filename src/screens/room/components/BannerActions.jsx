import { useDeferredValue } from 'react';
import { useRoomActions } from '../../../hooks/useRoomActions';
import { useTheme } from '../../../theme';
import { isComingUp } from '../statusWords';
import MeetingCard from './MeetingCard';
import NextCheckIn from './NextCheckIn';
import OneTapBooking from './OneTapBooking';
import Suggestion from './Suggestion';

/** The foot of the banner: what the person at the door most likely came to do. */
const BannerActions = ({ status }) => {
  const { largeText, compact } = useTheme();
  const { book, checkIn } = useRoomActions(status);
  const { slot, current, next, awaitingCheckIn } = status;

  // The banner turns red first; the search for another room starts a frame later.
  const isTaken = useDeferredValue(Boolean(current));

  if (slot) {
    return (
      <OneTapBooking
        minutes={slot.minutes}
        next={isComingUp(next?.start, status) && next}
        onPress={() => book(slot.minutes)}
      />
    );
  }

  const meeting = current ?? next;
  const following = awaitingCheckIn.find(booking => booking !== meeting);
  const hasRoomToSuggest = largeText
    ? awaitingCheckIn.length === 0
    : !(compact && following);

  return (
    meeting && (
      <>
        <MeetingCard
          key={meeting.id}
          booking={meeting}
          status={status}
          onCheckIn={
            awaitingCheckIn.includes(meeting) && (() => checkIn(meeting))
          }
        />
        {following && (
          <NextCheckIn
            key={following.id}
            booking={following}
            onCheckIn={() => checkIn(following)}
          />
        )}
        {isTaken && hasRoomToSuggest && <Suggestion />}
      </>
    )
  );
};

export default BannerActions;
