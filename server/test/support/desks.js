import { randomUUID } from 'node:crypto';

export const TODAY = '2027-03-10';
export const TOMORROW = '2027-03-11';

/** Desks and signed-in employees for a test's tenant. */
export const officeOf = tenant => {
  let deskCount = 0;
  const office = {
    addDesk: desk =>
      tenant.api.ok.post('/desks', {
        name: `Desk ${++deskCount}`,
        floor: 3,
        ...desk,
      }),

    signIn: (subject = randomUUID()) =>
      tenant.as('employee', { issuer: 'https://sign-on.example', subject }),

    /** A new employee's booking of a new desk, and a way to get its code. */
    async bookDesk({ date = TODAY, ...fields } = {}) {
      const employee = await office.signIn();
      const desk = await office.addDesk(fields);
      const booking = await employee.ok.post('/desk-bookings', {
        deskId: desk.id,
        date,
      });
      const freshCode = () =>
        employee.ok.get(`/desk-bookings/${booking.id}/code`);
      return { employee, desk, booking, freshCode };
    },
  };
  return office;
};

/** An answer in a word or two: `200 confirmed`, `409 conflict`. */
export const verdict = ({ status, body }) =>
  `${status} ${body.code ?? body.status}`;
