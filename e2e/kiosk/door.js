export const HARBOUR = { name: 'Harbour', floor: 3, zone: 'east wing' };

export const button = (page, name) =>
  page.getByRole('button', { name, exact: true });
export const heading = (page, name) =>
  page.getByRole('heading', { name, exact: true });

/**
 * A finger on the screen. Each event carries its own time, so that a slow
 * machine cannot stretch a brush or part a double tap.
 */
export const fingerOn = async page => {
  const input = await page.context().newCDPSession(page);
  let now = Date.now();
  const send = (type, ms, touchPoints) =>
    input.send('Input.dispatchTouchEvent', {
      type,
      touchPoints,
      timestamp: (now += ms) / 1000,
    });
  return async (point, { after = 1000, lasts = 120, radius = 8 } = {}) => {
    await send('touchStart', after, [
      { ...point, radiusX: radius, radiusY: radius },
    ]);
    await send('touchEnd', lasts, []);
  };
};

export const rightEndOf = async control => {
  const { x, y, width, height } = await control.boundingBox();
  return { x: x + width - 40, y: y + height / 2 };
};
