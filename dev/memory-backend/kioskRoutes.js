import { randomUUID } from 'node:crypto';
import {
  HEARTBEAT_INTERVAL,
  MISSED_HEARTBEATS,
  toIso,
  toMs,
} from '@sidelight/rules';
import { readIntent } from '../../server/src/voice/intent/readIntent.js';
import { ensure, found } from './problem.js';

const summary = ({ tenant, now }, { formerRoomIds, ...kiosk }) => {
  const { name, siteName } = tenant.rooms.get(kiosk.roomId);
  const silence = now - toMs(kiosk.lastHeartbeatAt ?? kiosk.pairedAt);
  const online = silence < MISSED_HEARTBEATS * HEARTBEAT_INTERVAL;
  return { ...kiosk, roomName: name, siteName, online };
};

const detail = (request, kiosk) => {
  const { id, name, defaultLanguage, rooms, transcript } = request.tenant;
  return {
    ...summary(request, kiosk),
    room: rooms.get(kiosk.roomId),
    tenant: { id, name, defaultLanguage },
    speechAvailable: transcript !== null,
  };
};

const tellAdmins = (tenant, type, data) =>
  tenant.publish(type, data, kiosk => !kiosk);

const addressed = ({ tenant, kiosk, id }) => {
  const target = found(tenant.kiosks, id);
  ensure(!kiosk || kiosk === target, 'forbidden');
  return target;
};

export const forAdmins = route => request => {
  ensure(!request.kiosk, 'forbidden');
  return route(request);
};

export const kioskRoutes = {
  'POST /kiosks': forAdmins(request => {
    const { tenant, body, now } = request;
    const deviceToken = randomUUID();
    const kiosk = {
      id: randomUUID(),
      tenantId: tenant.id,
      roomId: found(tenant.rooms, body.roomId).id,
      formerRoomIds: [],
      language: null,
      largeText: false,
      voiceEnabled: true,
      configVersion: 1,
      pairedAt: toIso(now),
      lastHeartbeatAt: null,
      batteryPct: null,
      appVersion: null,
      queueSize: 0,
      lastDiagnosticAt: null,
    };
    tenant.kiosks.set(kiosk.id, kiosk);
    tenant.deviceTokens.set(deviceToken, kiosk.id);
    return { ...detail(request, kiosk), deviceToken };
  }),

  'GET /kiosks': forAdmins(request => {
    const items = [...request.tenant.kiosks.values()]
      .map(kiosk => summary(request, kiosk))
      .sort((a, b) => a.online - b.online);
    const offline = items.filter(kiosk => !kiosk.online).length;
    return { items, nextCursor: null, total: items.length, offline };
  }),

  'GET /kiosks/:id': request => detail(request, addressed(request)),

  'PATCH /kiosks/:id': forAdmins(request => {
    const { tenant, body } = request;
    const kiosk = addressed(request);
    if (body.roomId) {
      found(tenant.rooms, body.roomId);
      kiosk.formerRoomIds.push(kiosk.roomId);
    }
    const configVersion = kiosk.configVersion + 1;
    Object.assign(kiosk, body, { configVersion });
    tenant.publish('config.changed', { configVersion }, to => to === kiosk);
    tellAdmins(tenant, 'kiosk.changed', summary(request, kiosk));
    return detail(request, kiosk);
  }),

  'DELETE /kiosks/:id': forAdmins(request => {
    const { tenant, id } = request;
    const kiosk = addressed(request);
    tenant.kiosks.delete(id);
    for (const socket of tenant.sockets) {
      if (socket.kiosk === kiosk) {
        socket.close(4401, 'device_revoked');
      }
    }
    tellAdmins(tenant, 'kiosk.removed', { id });
  }),

  'POST /kiosks/:id/heartbeat': request => {
    const { tenant, now } = request;
    ensure(request.kiosk, 'forbidden');
    const kiosk = addressed(request);
    const { configVersion, diagnostics = [], ...health } = request.body;
    Object.assign(kiosk, health, { lastHeartbeatAt: toIso(now) });
    if (configVersion === kiosk.configVersion && kiosk.queueSize === 0) {
      kiosk.formerRoomIds = [];
    }
    for (const event of diagnostics) {
      tenant.diagnostics.set(event.id, { ...event, kioskId: kiosk.id });
      kiosk.lastDiagnosticAt = event.at;
    }
    tellAdmins(tenant, 'kiosk.changed', summary(request, kiosk));
    return {
      configVersion: kiosk.configVersion,
      serverTime: toIso(now),
      calendarStale: tenant.calendarStale,
    };
  },

  'POST /voice': ({ tenant: { transcript, defaultLanguage }, kiosk, now }) => ({
    id: randomUUID(),
    kioskId: ensure(kiosk, 'forbidden').id,
    tenantId: kiosk.tenantId,
    transcript,
    ...readIntent(transcript, kiosk.language ?? defaultLanguage),
    createdAt: toIso(now),
  }),
};
