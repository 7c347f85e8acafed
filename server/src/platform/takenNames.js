import { Problem } from './problems.js';

const TAKEN = {
  rooms_calendar: 'Another room is already linked to this calendar.',
  rooms_name: 'This site already has a room of that name.',
  desks_name: 'This site already has a desk of that name.',
  sites_name: 'There is already a site of that name.',
};

export const explainTakenName = error => {
  const detail = TAKEN[error.constraint_name];
  throw detail ? new Problem(409, 'name_taken', detail) : error;
};
