/**
 * Who may ask for a sign-in, and the kind of session each gets. An app is sent a
 * code at its fixed `link`; a page gets a cookie. A test only reports.
 */
export const CLIENTS = {
  kiosk: { kind: 'tabletAdmin', link: 'app.sidelight.kiosk://signed-in' },
  companion: { kind: 'employee', link: 'app.sidelight.companion://signed-in' },
  console: { kind: 'consoleAdmin', page: 'console' },
  employee: { kind: 'employee', page: 'desk' },
  test: {},
};

export const needsAdmin = client => CLIENTS[client].kind !== 'employee';

export const needsFreshSignIn = (client, settings) =>
  needsAdmin(client) && !settings.phoneOnly;
