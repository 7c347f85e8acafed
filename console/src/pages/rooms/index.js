import { mdiDoor } from '@mdi/js';
import RoomDayPage from './RoomDayPage.jsx';
import RoomsPage from './RoomsPage.jsx';

export { text } from './text.js';

export const pages = [
  {
    path: '/rooms',
    Component: RoomsPage,
    nav: { labelKey: 'title', icon: mdiDoor },
  },
  { path: '/rooms/:id', Component: RoomDayPage },
];
