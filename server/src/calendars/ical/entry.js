import { toIso } from '@sidelight/rules';
import { checkTimes, wording } from '../events.js';
import { findJoinLink } from '../joinLink.js';
import { parseAll, readable, required, textOf } from './blocks.js';
import { lengthBetween, periodFrom, readDuration, timeOf } from './times.js';

const keyword = (block, name) => textOf(block, name)?.trim().toUpperCase();

const says = (person, param, value) =>
  String(person.params[param]).toUpperCase() === value;

const addressOf = person =>
  String(person?.values[0] ?? '')
    .toLowerCase()
    .replace(/^mailto:/, '');

/** A person can own the room's calendar, and does not answer for the room. */
export const ownAttendees = (block, isRoom) =>
  readable(block, 'ATTENDEE').filter(
    each => isRoom(addressOf(each)) && !says(each, 'cutype', 'INDIVIDUAL'),
  );

/** The room's own ATTENDEE lines, else those of any room. */
const roomAttendees = (block, isRoom) => {
  const own = ownAttendees(block, isRoom);
  return own.length > 0
    ? own
    : readable(block, 'ATTENDEE').filter(attendee =>
        says(attendee, 'cutype', 'ROOM'),
      );
};

const isMarkedFree = (block, isRoom) => {
  const answers = roomAttendees(block, isRoom);
  return (
    (answers.length > 0 &&
      answers.every(attendee => says(attendee, 'partstat', 'DECLINED'))) ||
    keyword(block, 'TRANSP') === 'TRANSPARENT' ||
    keyword(block, 'X-MICROSOFT-CDO-BUSYSTATUS') === 'FREE'
  );
};

/** The start at which we marked an event free. A move keeps those marks. */
export const FREED_START = 'X-SIDELIGHT-FREED-START';

export const holdsRoom = ({ block, start }, isRoom) => {
  const freedStart = textOf(block, FREED_START);
  const hasMovedSince = Boolean(freedStart) && freedStart !== toIso(start);
  return (
    keyword(block, 'STATUS') !== 'CANCELLED' &&
    (hasMovedSince || !isMarkedFree(block, isRoom))
  );
};

/** Exchange can write an all-day event with times. */
export const ALL_DAY_FLAG = 'X-MICROSOFT-CDO-ALLDAYEVENT';

const linkFields = block => [
  ...readable(block, 'CONFERENCE')
    .filter(({ params }) => !/MODERATOR/i.test(params.feature))
    .map(({ values }) => values.join(',')),
  textOf(block, 'X-MICROSOFT-SKYPETEAMSMEETINGURL'),
  textOf(block, 'X-GOOGLE-CONFERENCE'),
];

const isHidden = block =>
  parseAll(block, 'CLASS').some(each => !/^\s*PUBLIC$/i.test(each?.values));

/** What the door shows. An occurrence of a private series is private too. */
export const detailsOf = (block, master, isRoom) => {
  const [organiser] = readable(block, 'ORGANIZER');
  return {
    ...wording({
      title: textOf(block, 'SUMMARY') ?? textOf(master, 'SUMMARY'),
      organiserName: isRoom(addressOf(organiser)) ? '' : organiser?.params.cn,
      isPrivate: isHidden(block) || isHidden(master),
    }),
    joinUrl: findJoinLink({
      fields: linkFields(block),
      texts: ['LOCATION', 'URL', 'DESCRIPTION', 'X-ALT-DESC'].map(name =>
        textOf(block, name),
      ),
    }),
  };
};

const lengthOf = (block, start, zones) => {
  const end = timeOf(block, 'DTEND', zones);
  if (end) {
    return lengthBetween(start, end);
  }
  const [duration] = required(block, 'DURATION');
  return duration
    ? readDuration(duration.values[0])
    : { days: start.isDate ? 1 : 0, rest: 0 };
};

/** One VEVENT's own start and length. */
export const readEntry = (block, zones) => {
  const start = timeOf(block, 'DTSTART', zones);
  if (!start) {
    throw new Error('it has no DTSTART.');
  }
  const length = lengthOf(block, start, zones);
  checkTimes(periodFrom(start, length));
  const isAllDay = start.isDate || keyword(block, ALL_DAY_FLAG) === 'TRUE';
  return { block, start, length, isAllDay };
};
