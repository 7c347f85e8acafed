import { MAX_PAGE_SIZE } from '@sidelight/rules';
import axios from 'axios';
import i18next from 'i18next';

/** `/t/SLUG`, taken from the address this page was served at. */
export const tenantPath = window.location.pathname.split('/', 3).join('/');
export const tenantUrl = window.location.origin + tenantPath;

/** A refusal in the API's own words, or `unreachable` for anything else. */
class ApiError extends Error {
  constructor(cause) {
    const problem = cause.response?.data?.code ? cause.response.data : null;
    super(problem?.detail ?? i18next.t('failure.unreachable'), { cause });
    this.code = problem?.code ?? 'unreachable';
    this.status = problem?.status;
    this.problem = problem;
  }
}

/** Paths are relative to the tenant, and calls resolve to the body. */
export const api = axios.create({
  baseURL: tenantPath,
  timeout: 30_000,
  headers: { 'X-Sidelight-Request': '1' },
});

api.interceptors.request.use(request => {
  // A page that refreshes itself must not keep an unattended session alive.
  if (
    request.method === 'get' &&
    navigator.userActivation?.isActive === false
  ) {
    request.headers.set('X-Sidelight-Background', '1');
  }
  return request;
});

api.interceptors.response.use(
  response => response.data,
  error => Promise.reject(new ApiError(error)),
);

/** Follows a list's cursors to its end. */
export const getAll = async (path, { params, signal } = {}) => {
  const items = [];
  let cursor;
  do {
    const page = await api.get(path, {
      params: { ...params, limit: MAX_PAGE_SIZE, cursor },
      signal,
    });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
};
