const TIMES = ['start', 'end', 'writtenEnd', 'unseenSince'];

const convertTimes = (link, convert) => ({
  ...link,
  ...Object.fromEntries(
    TIMES.filter(name => link[name] !== null && name in link).map(name => [
      name,
      convert(link[name]),
    ]),
  ),
});

/**
 * `{ link, booking }` for whatever a read of `window` bears on, and whatever
 * waits to be pushed. A link's times are in milliseconds.
 */
export const selectLinked = async (tx, roomId, window, events) => {
  const inRoom = tx`select * from calendar_links where room_id = ${roomId}`;
  const links = await tx`
    ${inRoom} and "end" > ${new Date(window.from)}
    union ${inRoom} and pending is not null
    union ${inRoom} and event_id = any(${events.map(({ id }) => id)})`;
  const ids = links.map(link => link.bookingId);
  const rows = await tx`select * from bookings where id = any(${ids})`;
  const bookings = new Map(rows.map(row => [row.id, row]));
  return links.map(link => ({
    link: convertTimes(link, Number),
    booking: bookings.get(link.bookingId),
  }));
};

const toRow = link => convertTimes(link, time => new Date(time));

export const insertLink = (tx, link) =>
  tx`insert into calendar_links ${tx(toRow(link))}`;

export const updateLink = (tx, bookingId, changes) =>
  tx`
    update calendar_links set ${tx(toRow(changes))}
    where booking_id = ${bookingId}`;
