import { mdiCogOutline } from '@mdi/js';
import SettingsPage from './SettingsPage.jsx';

export { text } from './text.js';

export const pages = [
  {
    path: '/settings',
    Component: SettingsPage,
    nav: { labelKey: 'title', icon: mdiCogOutline },
  },
];
