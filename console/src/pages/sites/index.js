import { mdiOfficeBuildingOutline } from '@mdi/js';
import SitesPage from './SitesPage.jsx';

export const pages = [
  {
    path: '/sites',
    Component: SitesPage,
    nav: { labelKey: 'title', icon: mdiOfficeBuildingOutline },
  },
];

export const text = {
  title: 'Sites',
  lead: 'A site is one building or campus. Its tablets keep its time, and suggest only its rooms.',
  add: 'Add site',
  editSite: 'Edit site',
  saved: '{{name}} is saved.',
  name: 'Name',
  timezone: 'Time zone',
  timezonePlaceholder: 'Search for a city or zone',
  noZone: 'No such zone. Try the capital, or a name such as “Pacific Time”.',
  zoneChange:
    'Existing bookings keep their moment in time, so tablets will show them at other clock times.',
  localTime: 'Local time',
  rooms: 'Rooms',
  remove: {
    title: 'Delete {{name}}?',
    body: 'A site can be deleted once it has no rooms or desks.',
    done: '{{name}} is deleted.',
  },
};
