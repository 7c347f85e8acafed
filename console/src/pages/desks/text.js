export const text = {
  title: 'Desks',
  lead: 'People book a desk on their phone and confirm it at any tablet on its site.',
  address: 'Where employees book',
  search: 'Search by desk, zone or site',
  add: 'Add desk',
  importTitle: 'Import desks',
  editDesk: 'Edit desk',
  columns: { desk: 'Desk', today: 'Today' },
  today: { free: 'Free', booked: 'Booked', confirmed: 'Confirmed' },
  empty: {
    title: 'No desks yet',
    body: 'Add a desk, or import them all from a spreadsheet. Then share the address above.',
  },
  removeBody: 'The desk and its bookings are removed. This cannot be undone.',
};
