import { useTranslation } from 'react-i18next';
import { DAY, toMs } from '@sidelight/rules';
import { useFormat } from './useFormat';

const ADDRESS = /^\S+@\S+$/;

/** A meeting's title, times and organiser as the door shows them. */
export const useMeetingWords = booking => {
  const { t } = useTranslation('room');
  const format = useFormat();
  const { start, end } = booking;

  const title = booking.isPrivate
    ? t('meeting.private')
    : booking.title?.trim() || t('meeting.untitled');
  const name = booking.organiserName?.trim() ?? '';
  // Exchange can put the organiser's name in the subject, and a room can be its own organiser.
  const organiser = name === title || ADDRESS.test(name) ? '' : name;

  const range =
    toMs(end) - toMs(start) < DAY
      ? format.range(start, end)
      : `${format.moment(start, end)} – ${format.moment(end, start)}`;

  return {
    title,
    organiser,
    times: booking.isAllDay ? t('meeting.allDay') : range,
  };
};
