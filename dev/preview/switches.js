// The switches beside the tablet. Session storage is shared by the frame and
// its screen, survives a restart of the app and reaches no other tab.
const KEY = 'preview.switches';
const DEFAULTS = { connected: true, clockOffsetMs: 0 };

export const tabletNumber = Number(
  new URLSearchParams(location.search).get('tablet') ?? 1,
);

export const readSwitches = () => ({
  ...DEFAULTS,
  ...JSON.parse(sessionStorage.getItem(KEY)),
});

export const setSwitches = change =>
  sessionStorage.setItem(KEY, JSON.stringify({ ...readSwitches(), ...change }));

export const onSwitch = listener =>
  window.addEventListener('storage', ({ key }) => key === KEY && listener());
