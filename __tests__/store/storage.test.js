import fc from 'fast-check';
import { MINUTE } from '@sidelight/rules';
import { selectIsPaired } from '../../src/store/slices/pairingSlice';
import { pass, startKiosk } from '../support/startKiosk';

const review = { start: '14:00', end: '15:00' };

const noticeTypes = tablet => tablet.state().notices.map(({ type }) => type);

const fillDisk = ({ device: { storage } }, isRefused) => {
  const { setItem } = storage;
  storage.setItem = (key, text) =>
    isRefused(key)
      ? Promise.reject(new Error('disk full'))
      : setItem(key, text);
  return () => (storage.setItem = setItem);
};

// The query persister logs what it throws away.
beforeEach(() => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});
afterEach(() => jest.restoreAllMocks());

describe('full storage', () => {
  test('gives one message and a working kiosk, and is used again once freed', async () => {
    const tablet = await startKiosk();
    const free = fillDisk(tablet, () => true);
    await tablet.book(15);
    await tablet.extend(15);
    await pass(5 * MINUTE);
    expect(tablet.saved()).toMatchObject([{ version: 2 }]);
    expect(noticeTypes(tablet)).toEqual(['storage_full']);
    expect([...tablet.tenant.diagnostics.values()]).toMatchObject([
      { type: 'storage_full', message: 'Could not save: disk full' },
    ]);

    free();
    await tablet.setNetwork(false);
    await tablet.restart();
    expect(tablet.shown()).toEqual(tablet.saved());
  });

  test('keeps the queue, and leaves no outdated schedule to say Free', async () => {
    const tablet = await startKiosk();
    fillDisk(tablet, key => key === 'schedule');
    await tablet.book(15);
    await tablet.setNetwork(false);
    tablet.extend(15);
    await tablet.restart();
    expect(tablet.status().state).toBe('unknown');
    expect(tablet.state().queue).toMatchObject([{ kind: 'extend' }]);
  });
});

describe('damaged storage', () => {
  test.each([
    ['state', text => text.slice(0, 90)],
    ['state', () => 'null'],
    ['state', text => text.replace('"version":1', '"version":99')],
    ['state', text => text.replace('Europe/Berlin', 'Europe/Nowhere')],
    ['schedule', text => text.slice(0, 90)],
    ['schedule', () => '{}'],
    ['schedule', text => text.replace('"bookings":[', '"bookings":[7,')],
  ])('%s, case %#: a message, and a kiosk that works', async (key, damage) => {
    const tablet = await startKiosk({ bookings: [review] });
    const { disk } = tablet.device.test;
    await tablet.restart(() => disk.set(key, damage(disk.get(key))));
    expect(noticeTypes(tablet)).toEqual(['storage_damaged']);
    expect(tablet.tenant.diagnostics.size).toBe(1);
    expect(tablet.shown()).toEqual(tablet.bookings);
    expect(await tablet.book(15)).toMatchObject({ status: 'confirmed' });
  });

  test('one unreadable action does not cost the others', async () => {
    const tablet = await startKiosk();
    await tablet.setNetwork(false);
    tablet.book(15);
    tablet.extend(15);
    const { disk } = tablet.device.test;
    await tablet.restart(() =>
      disk.set('state', disk.get('state').replace('"extend"', '"exxxnd"')),
    );
    await tablet.setNetwork(true);
    expect(tablet.saved()).toMatchObject([{ version: 1 }]);
    expect(noticeTypes(tablet)).toEqual(['storage_damaged']);
  });

  test('no single wrong value stops the kiosk from showing what the server has', async () => {
    const placesIn = value =>
      Object.entries(value).flatMap(([name, inner]) => [
        [value, name],
        ...(inner && typeof inner === 'object' ? placesIn(inner) : []),
      ]);
    const check = async (key, place, wrong) => {
      const tablet = await startKiosk({ bookings: [review] });
      const { disk } = tablet.device.test;
      await tablet.setNetwork(false);
      tablet.book(15);
      tablet.extend(15);
      await tablet.restart(() => {
        const stored = JSON.parse(disk.get(key));
        const places = placesIn(stored);
        const [holder, name] = places[place % places.length];
        holder[name] = wrong;
        disk.set(key, JSON.stringify(stored));
      });
      tablet.status();
      await tablet.setNetwork(true);
      expect(tablet.state().queue).toEqual([]);
      expect(new Set(tablet.shown())).toEqual(new Set(tablet.saved()));
      tablet.kiosk.stop();
    };
    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom('state', 'schedule'),
        fc.noBias(fc.nat(1000)),
        fc.constantFrom(null, undefined, 'x', -1, 1e300, [], {}),
        check,
      ),
      { seed: 1, numRuns: 200 },
    );
  });

  test('a keystore that refuses after boot costs nothing once it answers', async () => {
    const tablet = await startKiosk();
    await tablet.setNetwork(false);
    tablet.book(15);
    const { secrets } = tablet.device;
    const { read } = secrets;
    secrets.read = () => Promise.reject(new Error('keystore'));
    await tablet.restart();
    await pass(MINUTE);
    expect(selectIsPaired(tablet.state())).toBe(false);
    expect(noticeTypes(tablet)).toEqual(['storage_damaged']);

    secrets.read = read;
    await pass(15_000);
    expect(selectIsPaired(tablet.state())).toBe(true);
    await tablet.setNetwork(true);
    expect(tablet.saved()).toHaveLength(1);
  });
});
