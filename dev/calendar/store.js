import { randomUUID } from 'node:crypto';
import { DAY, byStart, toIso, toMs } from '@sidelight/rules';

const isoTimes = fields => ({
  ...fields,
  ...(fields.start && { start: toIso(fields.start) }),
  ...(fields.end && { end: toIso(fields.end) }),
});

/**
 * Room calendars in neither vendor's terms. An event is one occurrence:
 * { title, start, end, organiserName, isAllDay, isPrivate, joinUrl, location,
 *   description, seriesId, byRoom (the room is its organiser), guests,
 *   wantsNoAnswer, state: 'busy' | 'free' | 'declined' | 'cancelled' | 'deleted' }.
 */
export const createStore = () => {
  const rooms = new Map();

  const addEvent = (resourceId, fields) => {
    const event = {
      id: randomUUID().replaceAll('-', ''),
      version: 1,
      title: 'Meeting',
      organiserName: 'Design team',
      state: 'busy',
      guests: [],
      ...isoTimes(fields),
    };
    rooms.get(resourceId).events.set(event.id, event);
    return event.id;
  };

  const changeEvent = (resourceId, id, fields) => {
    const event = rooms.get(resourceId).events.get(id);
    return Object.assign(event, isoTimes(fields), {
      version: event.version + 1,
    });
  };

  return {
    rooms,
    addEvent,
    changeEvent,

    /** Gives the room's `calendarResourceId`. */
    addRoom({ name, floor = 1, capacity = 6, timezone = 'Europe/Berlin' }) {
      const slug = name.toLowerCase().replace(/\W+/g, '-');
      const resourceId = `${slug}-${rooms.size + 1}@rooms.example`;
      const room = { resourceId, name, floor, capacity, timezone };
      rooms.set(resourceId, { ...room, events: new Map() });
      return resourceId;
    },

    addDailySeries(resourceId, event, days) {
      const seriesId = randomUUID();
      return Array.from({ length: days }, (_, day) =>
        addEvent(resourceId, {
          ...event,
          seriesId,
          start: toMs(event.start) + day * DAY,
          end: toMs(event.end) + day * DAY,
        }),
      );
    },

    removeEvent: (resourceId, id) =>
      changeEvent(resourceId, id, { state: 'deleted' }),

    /** The events that hold the room, by start. */
    eventsOf: resourceId =>
      [...rooms.get(resourceId).events.values()]
        .filter(({ state }) => state === 'busy')
        .sort(byStart),
  };
};

export const eventsBetween = (room, from, to) =>
  [...room.events.values()].filter(
    ({ start, end }) => toMs(start) < toMs(to) && toMs(end) > toMs(from),
  );

/** Both vendors may send an empty page that still points to a next one. */
export const pageOf = (items, number, wanted, { pageSize, emptyPages }) => {
  const size = Math.min(wanted, pageSize);
  const first = (emptyPages ? Math.floor(number / 2) : number) * size;
  if (emptyPages && number % 2 === 0) {
    return { items: [], next: number + 1 };
  }
  return {
    items: items.slice(first, first + size),
    next: first + size < items.length ? number + 1 : undefined,
  };
};
