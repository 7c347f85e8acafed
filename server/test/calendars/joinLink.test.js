import { findJoinLink } from '../../src/calendars/joinLink.js';

const TEAMS =
  'https://teams.microsoft.com/l/meetup-join/19%3ameeting_A%40thread.v2/0?context=%7b%7d';
const ZOOM = 'https://us02web.zoom.us/j/123456789?pwd=a.1&from=addon';
const MEET = 'https://meet.google.com/abc-defg-hij';
const WEBEX = 'https://site.webex.com/site/j.php?MTID=m1';

const safe = url =>
  `https://eur01.safelinks.protection.outlook.com/?url=${encodeURIComponent(
    url,
  )}&data=05`;

test.each([
  [`Help <https://aka.ms/JoinTeamsMeeting> Join <${TEAMS}>`, TEAMS],
  [`<a href="${ZOOM.replace('&', '&amp;')}">Join</a>`, ZOOM],
  [`See https://zoom.us/download first (${MEET}).`, MEET],
  [`Webex: ${WEBEX}, or by phone`, WEBEX],
  [safe(TEAMS), TEAMS],
  [safe(safe(ZOOM)), ZOOM],
  [safe('ftp://zoom.us/j/1'), null],
  ['https://zoom.us.other.example/j/1 https://notzoom.us/j/1', null],
  ['https://other.example/meet.google.com/abc-defg-hij', null],
  ['https://teams.microsoft.com/meetingOptions/?id=1', null],
])('in the text %s', (text, link) => {
  expect(findJoinLink({ fields: [], texts: [text] })).toBe(link);
});

test("the provider's field comes first, if it is a web link", () => {
  const texts = [undefined, MEET, ZOOM];
  const own = 'https://video.example/room';
  expect(findJoinLink({ fields: [null, own], texts })).toBe(own);
  expect(findJoinLink({ fields: ['tel:+15550100'], texts })).toBe(MEET);
});
