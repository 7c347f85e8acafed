import { refusal, setUpOffice } from '../support/office.js';

const office = setUpOffice();

const day = (query = '', api = office.kiosk.api) =>
  api.get(`/rooms/${office.room.id}/bookings?${query}`);
const titles = async query =>
  (await day(query)).body.items.map(booking => booking.title);
const book = (title, start, end) =>
  office.tenant.book(office.room, start, end, { title });

test("a day holds whatever touches it in the site's zone", async () => {
  await book('months', '2027-01-01T00:00+01:00', '2027-03-10T00:30+01:00');
  await book('overnight', '2027-03-10T23:00+01:00', '2027-03-11T01:00+01:00');
  await book('late', '2027-03-11T23:00+01:00', '2027-03-12T00:00+01:00');
  const { id } = await office.book('12:00', '13:00');
  await office.tenant.api.ok.delete(`/bookings/${id}`);

  expect(await titles()).toEqual(['months', 'overnight']);
  expect(await titles('date=2027-03-11')).toEqual(['overnight', 'late']);
  expect(await titles('date=2027-03-12')).toEqual([]);
  expect(await titles('date=2027-03-09&days=7')).toHaveLength(3);

  await office.tenant.api.ok.patch(`/sites/${office.room.siteId}`, {
    timezone: 'Asia/Kolkata',
  });
  expect(await titles('date=2027-03-12')).toEqual(['late']);
});

test('pages follow one another without a gap', async () => {
  for (const hour of [13, 11, 12]) {
    await office.book(`${hour}:00`, `${hour}:30`, { title: `at ${hour}` });
  }
  const { nextCursor } = (await day('limit=2')).body;
  expect(await titles('limit=2')).toEqual(['at 11', 'at 12']);
  expect(await titles(`limit=2&cursor=${nextCursor}`)).toEqual(['at 13']);
  expect(refusal(await day('cursor=nonsense'))).toBe('400 invalid');
});

test("a kiosk gets neither a private meeting's title nor its link", async () => {
  const secret = { title: 'Salary review', joinUrl: 'https://meet.example/a' };
  await office.book('12:00', '13:00', { ...secret, isPrivate: true });
  expect((await day()).body.items).toMatchObject([
    { title: null, joinUrl: null },
  ]);
  expect((await day('', office.tenant.api)).body.items).toMatchObject([secret]);
});
