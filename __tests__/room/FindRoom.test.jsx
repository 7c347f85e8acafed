import { expect, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { toIso } from '@sidelight/rules';
import { pass, renderApp } from '../support/renderApp';
import { at } from '../support/world';
import { saved, shows, tap } from './door';

const openFindRoom = async () => {
  const world = await renderApp();
  const orchard = world.tenant.addRoom({ name: 'Orchard', zone: 'west wing' });
  world.addBooking({ roomId: orchard.id, start: '10:40', end: '11:00' });
  await tap('Find room');
  return { ...world, orchard };
};

test('a booking is cut at the next meeting there, and says so first', async () => {
  const { tenant, orchard } = await openFindRoom();
  await tap('60 min', 'radio');
  await tap(/^Book Orchard.*Only until 10:40/);

  screen.getByText('Orchard is yours until 10:40');
  screen.getByText('Floor 3, west wing');
  expect(saved(tenant)[1]).toMatchObject({
    roomId: orchard.id,
    end: toIso(at('10:40')),
  });
});

test('a room taken meanwhile is named and leaves the list', async () => {
  const { addBooking, orchard } = await openFindRoom();
  addBooking({ roomId: orchard.id, start: '10:00', end: '10:30' });
  await tap(/^Book Orchard/);

  screen.getByText('Orchard was just taken');
  expect(shows('No other room is free')).toBe(true);
});

test('a booking that the server has not answered is not promised, nor sent twice', async () => {
  const { backend, tenant } = await openFindRoom();
  backend.switches.latencyMs = 8_000;
  await tap(/^Book Orchard/);
  await tap('15 min', 'radio');
  await tap(/^Book Orchard/);
  await pass(5_000);

  screen.getByText('Orchard is not confirmed yet');
  await pass(12_000);
  screen.getByText('Orchard is yours until 10:30');
  expect(saved(tenant)).toHaveLength(2);
  expect(shows(/could not be saved/)).toBe(false);
});

test('a late refusal takes the walking hint back', async () => {
  const { backend, addBooking, orchard } = await openFindRoom();
  backend.switches.latencyMs = 8_000;
  addBooking({ roomId: orchard.id, start: '10:00', end: '10:30' });
  await tap(/^Book Orchard/);
  await pass(5_000);
  screen.getByText('Orchard is not confirmed yet');

  await pass(4_000);
  screen.getByText('Your booking could not be saved: room was taken');
  expect(shows('Orchard is not confirmed yet')).toBe(false);
});

test('a refusal that is no conflict gives its own reason', async () => {
  const { tenant, orchard } = await openFindRoom();
  tenant.rooms.delete(orchard.id);
  await tap(/^Book Orchard/);
  expect(shows('The meeting or the room no longer exists')).toBe(true);
});

test('offline, the screen and its button both say that it is unavailable', async () => {
  const { setNetwork } = await openFindRoom();
  act(() => setNetwork(false));
  screen.getByText('Find room is unavailable offline');
  expect(shows('Orchard')).toBe(false);

  await tap('Done');
  await tap('Find room');
  expect([shows('Free'), shows('Find room is unavailable offline')]).toEqual([
    true,
    true,
  ]);
});
