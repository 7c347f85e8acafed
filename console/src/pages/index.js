import * as apiKeys from './api-keys/index.js';
import * as calendars from './calendars/index.js';
import * as desks from './desks/index.js';
import * as fleet from './fleet/index.js';
import * as rooms from './rooms/index.js';
import * as settings from './settings/index.js';
import * as signOn from './sign-on/index.js';
import * as sites from './sites/index.js';
import * as webhooks from './webhooks/index.js';

/*
 * The console's areas, in menu order. Each exports `pages`, a list of
 * `{ path, Component, nav?: { labelKey, icon }, public? }`; `text`, its i18next
 * namespace; and optionally `Notice`, a banner for every page.
 */
const groups = {
  workplace: { fleet, rooms, desks, sites, calendars },
  organisation: { settings, 'api-keys': apiKeys, webhooks, 'sign-on': signOn },
};

const areas = Object.entries(groups).flatMap(([group, members]) =>
  Object.entries(members).map(([area, parts]) => ({ ...parts, area, group })),
);

export const pages = areas.flatMap(({ area, group, pages: own }) =>
  own.map(page => ({ ...page, area, group })),
);

export const navigation = Object.keys(groups).map(group => ({
  group,
  links: pages.filter(page => page.nav && page.group === group),
}));

export const notices = areas.filter(({ Notice }) => Notice);

export const areaText = Object.fromEntries(
  areas.map(({ area, text }) => [area, text]),
);
