import { randomUUID } from 'node:crypto';
import {
  DEFAULT_RELEASE_MINUTES,
  releaseTime,
  statusAt,
  toIso,
  withoutPrivateDetails,
} from '@sidelight/rules';

/** One tenant's records. Tests add to them and read them directly. */
export const createTenant = (clock, { slug = 'acme', ...fields }) => {
  const tenant = {
    id: randomUUID(),
    name: 'Acme',
    serverUrl: `https://rooms.example/t/${slug}`,
    defaultLanguage: 'en',
    timezone: 'Europe/Berlin',
    apiKey: randomUUID(),
    isSuspended: false,
    calendarStale: false,
    /** What the next recording turns out to say. Without it voice is off. */
    transcript: null,
    ...fields,
    rooms: new Map(),
    bookings: new Map(),
    deskBookings: new Map(),
    kiosks: new Map(),
    deviceTokens: new Map(),
    firstAnswers: new Map(),
    diagnostics: new Map(),
    sockets: new Set(),

    publish(type, data, isFor) {
      for (const socket of tenant.sockets) {
        if (isFor(socket.kiosk)) {
          socket.deliver({ type, data });
        }
      }
    },

    addRoom(given) {
      const room = {
        id: randomUUID(),
        tenantId: tenant.id,
        siteId: tenant.id,
        siteName: tenant.name,
        timezone: tenant.timezone,
        name: 'Aurora',
        floor: 3,
        zone: '',
        capacity: 8,
        checkInRequired: false,
        autoReleaseMinutes: DEFAULT_RELEASE_MINUTES,
        calendarConnectionId: null,
        calendarResourceId: null,
        ...given,
      };
      tenant.rooms.set(room.id, room);
      return room;
    },

    saveBooking(changed, event = 'booking.updated') {
      const booking = {
        ...changed,
        start: toIso(changed.start),
        end: toIso(changed.end),
        updatedAt: toIso(clock.now()),
        version: (tenant.bookings.get(changed.id)?.version ?? 0) + 1,
      };
      tenant.bookings.set(booking.id, booking);
      tenant.publish(
        event,
        withoutPrivateDetails(booking),
        kiosk => kiosk?.roomId === booking.roomId,
      );
      return booking;
    },

    /** Adds a meeting as a calendar would: without asking whether it fits. */
    addBooking(given) {
      const room = tenant.rooms.get(given.roomId);
      const booking = {
        id: randomUUID(),
        tenantId: tenant.id,
        calendarEventId: null,
        title: 'Meeting',
        organiserName: '',
        isPrivate: false,
        isAllDay: false,
        joinUrl: null,
        status: 'scheduled',
        source: 'calendar',
        checkedInAt: null,
        releaseAt: releaseTime(given, room, clock.now()),
        ...given,
      };
      return tenant.saveBooking(booking, 'booking.created');
    },

    addDeskBooking(given) {
      const booking = {
        id: randomUUID(),
        tenantId: tenant.id,
        deskName: 'Desk 12',
        floor: 3,
        zone: '',
        status: 'booked',
        confirmedAt: null,
        ...given,
      };
      tenant.deskBookings.set(booking.id, booking);
      return booking;
    },

    releaseDue() {
      for (const booking of tenant.bookings.values()) {
        const status = statusAt(booking, clock.now());
        if (status !== booking.status) {
          tenant.saveBooking({ ...booking, status }, 'booking.released');
        }
      }
    },
  };
  return tenant;
};
