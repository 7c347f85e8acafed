import { Problem, invalid, notFound } from './problems.js';

const DATABASE_DOWN =
  /^(08|53|57|55000|40P01|CONNECT|E(CONN|PIPE|TIMEDOUT|NOENT|NOTFOUND|HOSTUNREACH|AI_AGAIN))/;

export const toProblem = error => {
  if (error instanceof Problem) {
    return error;
  }
  const code = String(error.code);
  const status = error.statusCode;
  if (status >= 400 && status < 500) {
    const names = { 403: 'forbidden', 404: 'not_found', 413: 'too_large' };
    return new Problem(status, names[status] ?? 'invalid', error.message);
  }
  if (code === 'NUL_CHARACTER' || /^22...$/.test(code)) {
    return invalid(
      'A value is out of range, or holds a character that is not text.',
    );
  }
  if (code === '23503') {
    return notFound('record');
  }
  if (code === '23505' || code === '23P01') {
    return new Problem(409, 'conflict', 'Another record has taken its place.');
  }
  if (DATABASE_DOWN.test(code)) {
    return new Problem(503, 'unavailable', 'The database is not answering.');
  }
  return new Problem(500, 'internal', 'The server failed. Its log says why.');
};

export const answerError = (error, request, reply) => {
  const problem = toProblem(error);
  // The route's pattern stands in for the address, which can carry a code.
  const entry = { method: request.method, route: request.routeOptions.url };
  if (problem.status >= 500 && problem !== error) {
    request.log.error({ ...entry, err: error }, 'request failed');
  } else if (problem.status !== 429) {
    request.log.info({ ...entry, code: problem.code }, 'request refused');
  }
  return reply
    .code(problem.status)
    .type('application/problem+json')
    .send(JSON.stringify(problem));
};
