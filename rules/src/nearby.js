/** Find Room offers a room only if it stays free for this long. */
export const NEARBY_FREE_MINUTES = 30;

const names = new Intl.Collator('en', { numeric: true });

/** Orders rooms by floor difference, then the same zone first, then name. */
export const byDistanceFrom = origin => {
  const floors = room => Math.abs(room.floor - origin.floor);
  const zones = room => (room.zone === origin.zone ? 0 : 1);
  return (a, b) =>
    floors(a) - floors(b) ||
    zones(a) - zones(b) ||
    names.compare(a.name, b.name) ||
    // "B 1" and "B 01" collate alike, and a page could end between them.
    Number(a.name > b.name) - Number(a.name < b.name);
};
