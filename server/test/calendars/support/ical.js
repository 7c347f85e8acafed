const block = (name, lines) =>
  [`BEGIN:${name}`, ...lines, `END:${name}`].join('\r\n');

export const vevent = (...lines) => block('VEVENT', lines);

export const vcalendar = (...blocks) =>
  `${block('VCALENDAR', ['VERSION:2.0', 'PRODID:-//Test//EN', ...blocks])}\r\n`;

/** A zone as Exchange defines one, with Europe's dates for summer time. */
export const vtimezone = (name, winter, summer) =>
  block('VTIMEZONE', [
    `TZID:${name}`,
    block('STANDARD', [
      'DTSTART:16010101T030000',
      `TZOFFSETFROM:${summer}`,
      `TZOFFSETTO:${winter}`,
      'RRULE:FREQ=YEARLY;INTERVAL=1;BYDAY=-1SU;BYMONTH=10',
    ]),
    block('DAYLIGHT', [
      'DTSTART:16010101T020000',
      `TZOFFSETFROM:${winter}`,
      `TZOFFSETTO:${summer}`,
      'RRULE:FREQ=YEARLY;INTERVAL=1;BYDAY=-1SU;BYMONTH=3',
    ]),
  ]);

/** Events as `MM-DD HH:MM/MM-DD HH:MM` in UTC, by start. */
export const periods = ({ events }) =>
  events
    .map(({ start, end }) =>
      [start, end]
        .map(at => new Date(at).toISOString().slice(5, 16).replace('T', ' '))
        .join('/'),
    )
    .sort();
