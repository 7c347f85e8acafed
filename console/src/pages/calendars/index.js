import { mdiCalendarSyncOutline } from '@mdi/js';
import CalendarsPage from './CalendarsPage.jsx';

export { default as Notice } from './StaleNotice.jsx';
export { text } from './text.js';

export const pages = [
  {
    path: '/calendars',
    Component: CalendarsPage,
    nav: { labelKey: 'title', icon: mdiCalendarSyncOutline },
  },
];
