import { MAX_PAGE_SIZE } from '@sidelight/rules';

const isKiosk = body => Boolean(body?.room && body.tenant);

const listAll = async (api, path, signal) => {
  const items = [];
  let cursor;
  do {
    const page = await api.get(path, {
      params: { limit: MAX_PAGE_SIZE, cursor },
      signal,
      accepts: body => Array.isArray(body?.items),
    });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  // A row that moves between two requests can turn up on both pages.
  return [...new Map(items.map(item => [item.id, item])).values()];
};

export const listRooms = (api, signal) => listAll(api, '/rooms', signal);

export const listKiosks = (api, signal) => listAll(api, '/kiosks', signal);

export const registerKiosk = (api, roomId) =>
  api.post('/kiosks', { roomId }, { accepts: isKiosk });

export const changeKiosk = (api, kioskId, change) =>
  api.patch(`/kiosks/${kioskId}`, change, { accepts: isKiosk });

export const removeKiosk = (api, kioskId) => api.delete(`/kiosks/${kioskId}`);
