import { HOUR, MINUTE } from '@sidelight/rules';
import { formatInTimeZone, fromZonedTime } from 'date-fns-tz';
import escape from 'escape-html';

const STYLE = `
  body { font: 15px system-ui; color: #111827; background: #f7f8fd;
         max-width: 68rem; margin: 2rem auto; padding: 0 1rem }
  nav, form { display: flex; flex-wrap: wrap; gap: .75rem; align-items: end }
  form { background: #fff; border: 1px solid #e6e8f0; border-radius: 12px;
         padding: .75rem; margin: .5rem 0 }
  label { display: grid; gap: .25rem; color: #566072 }
  input, button { font: inherit; padding: .4rem }
  [aria-current] { font-weight: 700; text-decoration: none; color: inherit }`;

const pathOf = room => `/rooms/${encodeURIComponent(room.resourceId)}`;

const eventForm = (room, event) => {
  const field = (label, name, type, value) =>
    `<label>${label}<input name="${name}" type="${type}" value="${escape(
      value,
    )}" required></label>`;
  const time = (label, name) =>
    field(
      label,
      name,
      'datetime-local',
      formatInTimeZone(event[name], room.timezone, "yyyy-MM-dd'T'HH:mm"),
    );
  const buttons = event.id
    ? `<button name="save" value="${event.id}">Save</button>
       <button name="remove" value="${event.id}">Delete</button>
       <span>${event.state}</span>`
    : '<button>Add</button>';
  return `<form method="post" action="${pathOf(room)}">
    ${field('Title', 'title', 'text', event.title)}
    ${time('Start', 'start')} ${time('End', 'end')}
    <label>Private<input name="isPrivate" type="checkbox" ${
      event.isPrivate ? 'checked' : ''
    }></label>
    ${buttons}</form>`;
};

const roomSection = (room, now) => {
  const start = Math.ceil(now / (15 * MINUTE)) * 15 * MINUTE;
  const events = [...room.events.values()]
    .filter(({ state }) => state !== 'deleted')
    .sort((a, b) => a.start.localeCompare(b.start));
  return `<h2>${escape(room.name)} <small>(${room.timezone})</small></h2>
    ${eventForm(room, { title: 'Planning', start, end: start + HOUR / 2 })}
    <h3>Events</h3>
    ${events.map(event => eventForm(room, event)).join('') || '<p>None.</p>'}`;
};

/** A page that plays Outlook's part: it shows and edits each room's events. */
export const pageRoutes = async (app, { store, clock }) => {
  const show = ({ params }, reply) => {
    const rooms = [...store.rooms.values()];
    const shown = store.rooms.get(params.resourceId) ?? rooms[0];
    const link = room =>
      `<a href="${pathOf(room)}" ${
        room === shown ? 'aria-current="page"' : ''
      }>${escape(room.name)}</a>`;
    return reply.type('text/html; charset=utf-8').send(`<!doctype html>
      <html lang="en"><title>Stand-in calendar</title><style>${STYLE}</style>
      <h1>Stand-in calendar</h1>
      <p>A change here reaches the door within a minute. Reload to see what the door has booked.</p>
      <nav>${rooms.map(link).join('')}</nav>
      ${shown ? roomSection(shown, clock.now()) : '<p>No rooms yet.</p>'}`);
  };
  app.get('/', show);
  app.get('/rooms/:resourceId', show);

  app.post('/rooms/:resourceId', ({ params: { resourceId }, body }, reply) => {
    const room = store.rooms.get(resourceId);
    const fields = {
      title: body.title,
      start: fromZonedTime(body.start, room.timezone),
      end: fromZonedTime(body.end, room.timezone),
      isPrivate: 'isPrivate' in body,
    };
    if (body.remove) {
      store.removeEvent(resourceId, body.remove);
    } else if (body.save) {
      store.changeEvent(resourceId, body.save, { ...fields, state: 'busy' });
    } else {
      store.addEvent(resourceId, fields);
    }
    return reply.redirect(pathOf(room), 303);
  });
};
