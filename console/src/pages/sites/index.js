import { mdiOfficeBuildingOutline } from '@mdi/js';
import SitesPage from './SitesPage.jsx';

export { text } from './text.js';

export const pages = [
  {
    path: '/sites',
    Component: SitesPage,
    nav: { labelKey: 'title', icon: mdiOfficeBuildingOutline },
  },
];
