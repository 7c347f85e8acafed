import axios from 'axios';
import { MINUTE } from '@sidelight/rules';
import { ApiError } from './apiError';

const TIMEOUT_MS = 10_000;

const hasType = (response, type) =>
  String(response.headers['content-type']).startsWith(type) &&
  typeof response.data === 'object' &&
  response.data !== null;

// Only an answer in the API's own format is the server's answer.
const readAnswer = response => {
  const { status, data, headers, config } = response;
  const isOurs = status === 204 || hasType(response, 'application/json');
  if (status < 300 && isOurs && (!config.accepts || config.accepts(data))) {
    return data;
  }
  const isProblem =
    status >= 400 &&
    hasType(response, 'application/problem+json') &&
    data.status === status &&
    typeof data.code === 'string';
  throw new ApiError({
    status,
    code: isProblem ? data.code : 'foreign_answer',
    detail: isProblem ? data.detail : undefined,
    retryAfterMs: Math.min(headers['retry-after'] * 1000 || 0, MINUTE),
  });
};

/** An axios client for one address. Calls give the body or throw an ApiError. */
export const createApiClient = ({ device, serverUrl, token, signal }) => {
  const client = axios.create({
    adapter: device.network.adapter,
    baseURL: serverUrl,
    allowAbsoluteUrls: false,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    signal,
    timeout: TIMEOUT_MS,
    validateStatus: null,
    withCredentials: false,
  });
  client.interceptors.response.use(readAnswer, error => {
    throw new ApiError({ code: 'unreachable', detail: error.message });
  });
  return client;
};
