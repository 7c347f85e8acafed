import axios from 'axios';
import { readSwitches, setSwitches, tabletNumber } from './switches.js';

const find = selector => document.querySelector(selector);
const element = (tag, props) =>
  Object.assign(document.createElement(tag), props);
const say = text => find('#status').replaceChildren(text);

const frame = find('iframe');
const restart = () =>
  frame.setAttribute('src', `screen.html${location.search}`);

const fitTablet = () => {
  [frame.width, frame.height] = find('#size').value.split('×');
  const [wall, tablet] = [find('#wall'), find('#tablet')];
  const scale = Math.min(
    1,
    wall.clientWidth / tablet.offsetWidth,
    wall.clientHeight / tablet.offsetHeight,
  );
  tablet.style.transform = `translate(-50%, -50%) scale(${scale})`;
};

const followClock = async () => {
  const { offsetMs } = (await axios.get('/dev/clock')).data;
  const wentBack = offsetMs < readSwitches().clockOffsetMs;
  setSwitches({ clockOffsetMs: offsetMs });
  find('#clock').textContent = offsetMs
    ? `Server and tablet are ${Math.round(offsetMs / 60_000)} min ahead.`
    : 'Server and tablet are on real time.';
  if (wentBack) {
    restart();
  }
};

const otherTabs = new BroadcastChannel('preview.clock');
otherTabs.onmessage = followClock;

const moveClock = async change => {
  await axios.post('/dev/clock', change);
  otherTabs.postMessage('moved');
  await followClock();
};

const describe = (term, ...values) => {
  const title = element('dt');
  title.append(...term);
  return [title, ...values.map(textContent => element('dd', { textContent }))];
};

const showDemoData = async () => {
  const { tenants, logins } = (await axios.get('/dev/info')).data;
  const consoleLink = href =>
    element('a', { href, target: '_blank', textContent: 'console' });
  find('#tenants').append(
    ...tenants.flatMap(({ name, serverUrl, consoleUrl }) =>
      describe([`${name} · `, consoleLink(consoleUrl)], serverUrl),
    ),
  );
  find('#logins').append(
    ...logins.flatMap(({ role, email, password }) =>
      describe([`Login and password (${role})`], email, password),
    ),
  );
};

window.addEventListener('unhandledrejection', ({ reason }) =>
  say(`${reason.message}. Is npm run dev still running?`),
);
window.addEventListener('message', ({ source, data }) => {
  if (source === frame.contentWindow && data.phoneLink) {
    find('#phone').hidden = false;
    find('#phone').onclick = () =>
      window.open(data.phoneLink, '_blank', 'popup,width=400,height=760');
  }
});
window.addEventListener('resize', fitTablet);
find('#size').onchange = fitTablet;
find('#restart').onclick = restart;
find('#another').href = `?tablet=${tabletNumber + 1}`;
find('#network').checked = readSwitches().connected;
find('#network').onchange = ({ target }) =>
  setSwitches({ connected: target.checked });
find('#reset-clock').onclick = () => moveClock({ reset: true });
for (const button of document.querySelectorAll('[data-minutes]')) {
  button.onclick = () =>
    moveClock({ advanceMinutes: Number(button.dataset.minutes) });
}
find('#voice').onsubmit = async event => {
  event.preventDefault();
  const phrase = find('#phrase').value;
  await axios.post('/dev/speech', { phrase });
  say(phrase ? 'Phrase set. Now hold the microphone.' : 'Phrase cleared.');
};

fitTablet();
showDemoData();
followClock().finally(restart);
