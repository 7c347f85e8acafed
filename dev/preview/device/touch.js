const PALM_RADIUS = 40;

let isPalm = false;

const measure = ({ type, touches }) => {
  const isWide = [...touches].some(({ radiusX }) => radiusX > PALM_RADIUS);
  isPalm = isWide || (isPalm && type === 'touchmove');
};

window.addEventListener('touchstart', measure, { capture: true });
window.addEventListener('touchmove', measure, { capture: true });

export const touch = { isPalm: () => isPalm };
