import { storedPairing } from '../../dev/storedPairing.js';

// Each kiosk gets storage of its own, so several can share a browser context.
let tablets = 0;

const pageUrl = (serverUrl, name, tablet) =>
  new URL(`/kiosk/${name}.html?tablet=${tablet}`, serverUrl).href;

/** Opens a freshly installed app on the server that hosts `serverUrl`. */
export const openKiosk = (page, { serverUrl }) =>
  page.goto(pageUrl(serverUrl, 'screen', ++tablets));

/** Opens the app already paired with a room, and returns its kiosk. */
export const openPairedKiosk = async (
  page,
  { serverUrl, apiKey, roomId, settings, framed = false },
) => {
  const call = async (method, path, data) => {
    const response = await page.request.fetch(`${serverUrl}${path}`, {
      method,
      data,
      headers: { authorization: `Bearer ${apiKey}` },
      failOnStatusCode: true,
    });
    return response.json();
  };
  const kiosk = await call('POST', '/kiosks', { roomId });
  if (settings) {
    Object.assign(kiosk, await call('PATCH', `/kiosks/${kiosk.id}`, settings));
  }

  const tablet = ++tablets;
  const { secret } = storedPairing({ serverUrl, kiosk });
  // A page of the same origin that does not start the app.
  await page.goto(pageUrl(serverUrl, 'settings', tablet));
  await page.evaluate(
    entry => localStorage.setItem(...entry),
    [`tablet${tablet}.secret`, secret],
  );
  await page.goto(pageUrl(serverUrl, framed ? 'index' : 'screen', tablet));
  return kiosk;
};

/** `openPairedKiosk` for a test's tenant and one of its rooms. */
export const openRoom = (page, { serverUrl, api }, room, settings) =>
  openPairedKiosk(page, {
    serverUrl,
    apiKey: api.token,
    roomId: room.id,
    settings,
  });

/** Relaunches the app. Its storage and its network switch stay as they were. */
export const restartKiosk = page => page.reload();

const setNetwork = (page, isOn) =>
  page.evaluate(connected => {
    const key = 'preview.switches';
    sessionStorage.setItem(key, JSON.stringify({ connected }));
    window.dispatchEvent(new StorageEvent('storage', { key }));
  }, isOn);

/** Cuts this kiosk's requests and sockets. Other pages stay online. */
export const cutNetwork = page => setNetwork(page, false);

export const restoreNetwork = page => setNetwork(page, true);
