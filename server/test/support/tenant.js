import { randomBytes } from 'node:crypto';
import { issueCredential } from '../../src/platform/credentials.js';
import { tenantUrl } from '../../src/platform/settings.js';
import { createTenant } from '../../src/tenants/createTenant.js';
import { apiClient } from './apiClient.js';

/** A tenant with a new full API key as `api`, and ways to furnish it. */
export const openTenant = async ({ context }, tenant) => {
  const serverUrl = tenantUrl(context.settings, tenant.slug);
  const db = context.asTenant(tenant.id);
  let roomCount = 0;

  /** A client with a new credential of any kind, as `.credential`. */
  const as = async (kind, columns) => {
    const credential = await db.transact(tx =>
      issueCredential(tx, { kind, name: `Test ${kind}`, ...columns }),
    );
    return { ...apiClient(serverUrl, credential.token), credential };
  };
  const api = await as('apiKey');

  return {
    ...tenant,
    serverUrl,
    db,
    api,
    as,
    anonymous: apiClient(serverUrl),

    addRoom: room =>
      api.ok.post('/rooms', {
        name: `Room ${++roomCount}`,
        floor: 3,
        capacity: 8,
        ...room,
      }),

    /** `start` and `end` are milliseconds, Dates or ISO times. */
    book: (room, start, end, booking) =>
      api.ok.post('/bookings', {
        roomId: room.id,
        start: new Date(start),
        end: new Date(end),
        title: 'Design review',
        organiserName: 'Design team',
        ...booking,
      }),

    /** The answer of POST /kiosks, with a client on its token as `.api`. */
    async pair(room) {
      const kiosk = await api.ok.post('/kiosks', { roomId: room.id });
      return Object.defineProperty(kiosk, 'api', {
        value: apiClient(serverUrl, kiosk.deviceToken),
      });
    },
  };
};

export const addTenant = async (platform, fields) =>
  openTenant(
    platform,
    await createTenant(platform.acrossTenants.sql, {
      slug: `t-${randomBytes(5).toString('hex')}`,
      name: 'Example Works',
      timezone: 'UTC',
      ...fields,
    }),
  );
