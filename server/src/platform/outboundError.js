/**
 * A failed outbound request. The message is fit to show to a tenant's admin:
 * it names the host, never a path, a query or the address a name resolved to.
 */
export class OutboundError extends Error {
  name = 'OutboundError';

  constructor(code, message, options) {
    super(message, options);
    this.code = code;
  }
}

const NETWORK_FAULTS = [
  [/ENOTFOUND|EAI_AGAIN/, 'unreachable', 'could not be found'],
  [/ECONNREFUSED/, 'unreachable', 'refused the connection'],
  [/ECONNRESET|EPIPE|UND_ERR_SOCKET/, 'unreachable', 'closed the connection'],
  [/TIMEOUT|ETIMEDOUT/, 'timeout', 'did not answer in time'],
  [/CERT|UNABLE_TO_VERIFY/, 'tls', 'has a certificate that cannot be trusted'],
  [/ERR_SSL|ERR_TLS/, 'tls', 'could not set up an encrypted connection'],
  [/redirect count/, 'redirect', 'redirects too many times'],
  [/unexpected redirect/, 'redirect', 'answered with a redirect'],
];

export const explainFailure = (error, host) => {
  const cause = error.cause ?? error;
  if (cause instanceof OutboundError) {
    return cause;
  }
  const [, code = 'unreachable', words = 'could not be reached'] =
    NETWORK_FAULTS.find(([sign]) => sign.test(cause.code ?? cause.message)) ??
    [];
  return new OutboundError(code, `${host} ${words}.`, { cause });
};
