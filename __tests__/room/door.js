import { fireEvent, screen } from '@testing-library/react-native';
import { pass, renderApp } from '../support/renderApp';

export const review = {
  start: '11:00',
  end: '12:00',
  title: 'Design review',
  organiserName: 'Design team',
};

export const button = name => screen.getByRole('button', { name });

export const tap = async (name, role = 'button') => {
  fireEvent.press(screen.getByRole(role, { name }));
  await pass(10);
};

export const shows = text => screen.queryAllByText(text).length > 0;

export const saved = tenant => [...tenant.bookings.values()];

export const openDetail = async device => {
  const world = await renderApp({ now: '11:30', bookings: [review], device });
  await tap(/^Details/);
  return world;
};
