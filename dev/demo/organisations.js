const room = (name, floor, zone, capacity, checkInRequired = false) => ({
  name,
  floor,
  zone,
  capacity,
  checkInRequired,
});

export const ORGANISATIONS = [
  {
    slug: 'demo',
    name: 'Example Works',
    timezone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    rooms: [
      room('Harbour', 3, 'east wing', 8, true),
      room('Orchard', 3, 'west wing', 6),
      room('Lantern', 3, 'east wing', 4, true),
      room('Meadow', 2, 'east wing', 12),
      room('Quarry', 2, 'west wing', 2),
      room('Summit', 4, 'north wing', 20),
      room('Atrium', 0, 'reception', 10),
    ],
  },
  {
    slug: 'sample',
    name: 'Sample Studio',
    timezone: 'Asia/Kolkata',
    rooms: [
      room('Banyan', 1, 'garden side', 6, true),
      room('Monsoon', 1, 'street side', 10),
      room('Indigo', 2, 'garden side', 4),
    ],
  },
];
