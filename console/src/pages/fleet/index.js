import { mdiTablet } from '@mdi/js';
import FleetPage from './FleetPage.jsx';

export { text } from './text.js';

export const pages = [
  {
    path: '/fleet',
    Component: FleetPage,
    nav: { labelKey: 'title', icon: mdiTablet },
  },
];
