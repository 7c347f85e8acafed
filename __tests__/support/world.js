import { createMemoryBackend } from '../../dev/memory-backend';
import { storedPairing } from '../../dev/storedPairing';
import { createApiClient } from '../../src/services/apiClient';
import { createTestDevice } from './testDevice';

/** A wall-clock time in Berlin, the tenant's zone, on Tuesday 9 March 2027. */
export const at = time => Date.parse(`2027-03-09T${time}+01:00`);

const instant = time => (/^\d\d:/.test(time) ? at(time) : time);

/**
 * A tenant with one room on the memory backend, and a tablet for it, under fake
 * timers. Times may be given as '10:00'; `settings` are the kiosk's.
 */
export const createWorld = async ({
  now = '10:00',
  paired = true,
  tenant: tenantFields,
  room: roomFields,
  bookings = [],
  settings,
  device: overrides,
} = {}) => {
  jest.useFakeTimers({ now: new Date(instant(now)) });
  const backend = createMemoryBackend({ clock: { now: () => Date.now() } });
  const tenant = backend.addTenant(tenantFields);
  const { serverUrl } = tenant;
  const room = tenant.addRoom(roomFields);
  const device = { ...createTestDevice(backend), ...overrides };
  const admin = createApiClient({
    device: { network: { adapter: backend.answer } },
    serverUrl,
    token: tenant.apiKey,
  });

  const addBooking = ({ start, end, ...fields }) =>
    tenant.addBooking({
      roomId: room.id,
      start: instant(start),
      end: instant(end),
      ...fields,
    });

  let record = null;
  if (paired) {
    record = await admin.post('/kiosks', { roomId: room.id });
    if (settings) {
      Object.assign(
        record,
        await admin.patch(`/kiosks/${record.id}`, settings),
      );
    }
    device.test.secret = storedPairing({ serverUrl, kiosk: record }).secret;
  }

  return {
    backend,
    tenant,
    room,
    device,
    admin,
    kioskId: record?.id,
    bookings: bookings.map(addBooking),
    addBooking,
    setNetwork(isOn) {
      backend.switches.offline = !isOn;
      device.test.reportNetwork(isOn);
    },
  };
};
