import { mdiKeyOutline } from '@mdi/js';
import ApiKeysPage from './ApiKeysPage.jsx';

export { text } from './text.js';

export const pages = [
  {
    path: '/api-keys',
    Component: ApiKeysPage,
    nav: { labelKey: 'title', icon: mdiKeyOutline },
  },
];
