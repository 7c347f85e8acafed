import { mdiDesk } from '@mdi/js';
import DesksPage from './DesksPage.jsx';

export { text } from './text.js';

export const pages = [
  {
    path: '/desks',
    Component: DesksPage,
    nav: { labelKey: 'title', icon: mdiDesk },
  },
];
