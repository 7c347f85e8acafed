import { screen } from '@testing-library/react-native';
import { toIso } from '@sidelight/rules';
import { pass } from '../support/renderApp';
import { at } from '../support/world';
import { press, renderWithVoice, speak } from './microphone';

const iso = time => toIso(at(time));
const running = { start: '09:55', end: '10:30', title: 'Design review' };

test('a booking goes ahead after five seconds, and the reply is spoken', async () => {
  const { saved, tablet } = await renderWithVoice('book for half an hour');
  await speak();
  expect(screen.getByText('“book for half an hour”')).toBeVisible();
  expect(screen.getByText('Book this room for 30 minutes')).toBeVisible();

  await pass(4900);
  expect(saved()).toEqual([]);
  await pass(200);
  expect(saved()).toMatchObject([
    {
      start: iso('10:00'),
      end: iso('10:30'),
      source: 'voice',
      title: 'Ad-hoc meeting',
    },
  ]);
  expect(tablet.spoken).toEqual(['The room is yours until 10:30.']);
});

test('Cancel stops the countdown', async () => {
  const { saved } = await renderWithVoice('book this room');
  await speak();
  await press('Cancel');
  await pass(10_000);
  expect(saved()).toEqual([]);
});

test('a booking is cut at the next meeting, and says so first', async () => {
  const { saved } = await renderWithVoice('Für eine Stunde buchen', {
    settings: { language: 'de' },
    bookings: [{ start: '10:40', end: '11:00' }],
  });
  await speak();
  expect(screen.getByText('Diesen Raum für 40 Minuten buchen')).toBeVisible();
  await press('Ja');
  expect(saved()[1].end).toBe(iso('10:40'));
});

test.each([
  [
    'check in',
    { status: 'checkedIn', end: iso('10:30') },
    'You are checked in.',
  ],
  ['extend by 30 minutes', { end: iso('11:00') }, 'Extended until 11:00.'],
])('Yes runs "%s" once', async (phrase, result, reply) => {
  const { saved, tablet } = await renderWithVoice(phrase, {
    bookings: [running],
  });
  await speak();
  await press('Yes');
  await pass(6000);
  expect(saved()).toMatchObject([result]);
  expect(tablet.spoken).toEqual([reply]);
});

test('"find a room" opens Find Room', async () => {
  const { tenant } = await renderWithVoice('find a room');
  tenant.addRoom({ name: 'Lighthouse' });
  await speak();
  await press('Yes');
  await pass(100);
  expect(screen.getByText('Lighthouse')).toBeVisible();
});

test('"end" waits for Yes', async () => {
  const { saved } = await renderWithVoice('end the meeting', {
    bookings: [running],
  });
  await speak();
  await pass(30_000);
  expect(saved()[0].status).toBe('scheduled');
  await press('Yes');
  expect(saved()[0].status).toBe('ended');
});

test('"end" never passes to the meeting that follows', async () => {
  await renderWithVoice('end the meeting', {
    now: '10:29:50',
    bookings: [running, { start: '10:30', end: '11:00' }],
  });
  await speak();
  await pass(11_000);
  expect(screen.getByText('The meeting is not running')).toBeVisible();
  expect(screen.queryByLabelText('Yes')).toBeNull();
});

test('a refusal is spoken, and stands when the room frees up a moment later', async () => {
  const { saved, tablet } = await renderWithVoice('book this room', {
    now: '10:29:58',
    bookings: [running],
  });
  await speak();
  await pass(3000);
  await pass(6000);
  expect(tablet.spoken).toEqual(['This room is taken. Say “Find a room”.']);
  expect(saved()).toHaveLength(1);
});

test('the kiosk does not say "yours" of a room that the server refused', async () => {
  const { backend, tablet } = await renderWithVoice('book this room');
  await speak();
  backend.switches.forceConflict = true;
  await press('Yes');
  expect(tablet.spoken).toEqual(['The room is taken at that time']);
});

test('what is not understood asks to try again', async () => {
  const { saved, tablet } = await renderWithVoice('do not book this room');
  await speak();
  expect(screen.getByText('Sorry, try again or tap instead')).toBeVisible();
  await pass(10_000);
  expect(screen.queryByText('Sorry, try again or tap instead')).toBeNull();
  expect(tablet.spoken).toEqual(['Sorry, try again or tap instead']);
  expect(saved()).toEqual([]);
});
