import { MAX_PAGE_SIZE } from '@sidelight/rules';

export const isBooking = value =>
  typeof value?.id === 'string' &&
  typeof value.status === 'string' &&
  Date.parse(value.start) <= Date.parse(value.end);

export const fetchBookings = async (api, roomId, { date, days }) => {
  const bookings = [];
  let cursor;
  do {
    const page = await api.get(`/rooms/${roomId}/bookings`, {
      params: { date, days, cursor, limit: MAX_PAGE_SIZE },
      accepts: body => Array.isArray(body.items) && body.items.every(isBooking),
    });
    bookings.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return bookings;
};
