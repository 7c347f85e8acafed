import { zoneName } from '@sidelight/rules';

export const isKioskConfig = value =>
  typeof value?.id === 'string' &&
  typeof value.tenant?.id === 'string' &&
  typeof value.room?.id === 'string' &&
  typeof value.room.timezone === 'string' &&
  zoneName(value.room.timezone) !== null;

export const fetchKiosk = (api, kioskId) =>
  api.get(`/kiosks/${kioskId}`, {
    accepts: body => isKioskConfig(body) && body.id === kioskId,
  });

export const sendHeartbeat = (api, kioskId, report) =>
  api.post(`/kiosks/${kioskId}/heartbeat`, report, {
    accepts: body =>
      Number.isInteger(body.configVersion) && Date.parse(body.serverTime) > 0,
  });
