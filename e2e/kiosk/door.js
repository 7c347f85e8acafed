import { openPairedKiosk } from '../support/kiosk.js';

export const HARBOUR = { name: 'Harbour', floor: 3, zone: 'east wing' };

export const openRoom = (page, { serverUrl, api }, room, settings) =>
  openPairedKiosk(page, {
    serverUrl,
    apiKey: api.token,
    roomId: room.id,
    settings,
  });

export const button = (page, name) =>
  page.getByRole('button', { name, exact: true });
export const heading = (page, name) =>
  page.getByRole('heading', { name, exact: true });
