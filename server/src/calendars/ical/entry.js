import { checkTimes, wording } from '../events.js';
import { findJoinLink } from '../joinLink.js';
import { readable, required, textOf } from './blocks.js';
import { lengthBetween, periodFrom, readDuration, timeOf } from './times.js';

const keyword = (block, name) => textOf(block, name)?.trim().toUpperCase();

const says = (person, param, value) =>
  String(person.params[param]).toUpperCase() === value;

const addressOf = person =>
  String(person?.values[0] ?? '')
    .toLowerCase()
    .replace(/^mailto:/, '');

/** The room's own ATTENDEE lines: by its address, else those of any room. */
const roomAttendees = (block, isRoom) => {
  const attendees = readable(block, 'ATTENDEE');
  const own = attendees.filter(attendee => isRoom(addressOf(attendee)));
  return own.length > 0
    ? own
    : attendees.filter(attendee => says(attendee, 'cutype', 'ROOM'));
};

export const holdsRoom = (block, isRoom) => {
  const answers = roomAttendees(block, isRoom);
  const isDeclined =
    answers.length > 0 &&
    answers.every(attendee => says(attendee, 'partstat', 'DECLINED'));
  return (
    !isDeclined &&
    keyword(block, 'STATUS') !== 'CANCELLED' &&
    keyword(block, 'TRANSP') !== 'TRANSPARENT' &&
    keyword(block, 'X-MICROSOFT-CDO-BUSYSTATUS') !== 'FREE'
  );
};

/** Whether deleting this could cancel a meeting for other people. */
export const mayBeOrganisersCopy = (block, isRoom) => {
  const guests = readable(block, 'ATTENDEE').map(addressOf);
  const isInvitation =
    guests.some(isRoom) && !isRoom(addressOf(readable(block, 'ORGANIZER')[0]));
  return guests.length > 0 && !isInvitation;
};

const linkFields = block => [
  ...readable(block, 'CONFERENCE')
    .filter(({ params }) => !/MODERATOR/i.test(params.feature))
    .map(({ values }) => values.join(',')),
  textOf(block, 'X-MICROSOFT-SKYPETEAMSMEETINGURL'),
  textOf(block, 'X-GOOGLE-CONFERENCE'),
];

const isHidden = block => (keyword(block, 'CLASS') ?? 'PUBLIC') !== 'PUBLIC';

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
  return { block, start, length };
};
