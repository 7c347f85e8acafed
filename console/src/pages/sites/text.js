export const text = {
  title: 'Sites',
  lead: 'A site is one building or campus. Its tablets keep its time, and suggest only its rooms.',
  localTime: 'Local time',
  rooms: 'Rooms',
  removeBody: 'A site can be deleted once it has no rooms or desks.',
};
