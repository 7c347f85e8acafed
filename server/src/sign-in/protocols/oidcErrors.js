import { failed, Refusal, unavailable } from '../refusal.js';

const BAD_CLIENT = 'The provider refused the client ID or secret.';
const PROVIDER_ERRORS = {
  access_denied: [
    'sign_in_failed',
    'The sign-in was cancelled, or the account is not assigned to Sidelight at the provider.',
  ],
  invalid_client: ['sign_in_failed', BAD_CLIENT],
  unauthorized_client: ['sign_in_failed', BAD_CLIENT],
  invalid_scope: [
    'sign_in_failed',
    'The provider refused a scope. Allow the client openid, profile, email and any scope named like the admin claim.',
  ],
  server_error: ['provider_unavailable', 'The provider reported a fault.'],
  temporarily_unavailable: [
    'provider_unavailable',
    'The provider is temporarily unavailable.',
  ],
};

const fromProvider = code => {
  if (Object.hasOwn(PROVIDER_ERRORS, code)) {
    return new Refusal(...PROVIDER_ERRORS[code]);
  }
  // Free text from a provider can echo the code it was sent, so only an error's name is kept.
  return failed(
    `The provider answered ${
      /^[a-z_]{1,40}$/.test(code) ? code : 'with an error'
    }.`,
  );
};

/** Rethrows a failure of openid-client as a refusal. */
export const refuseOidc = error => {
  const cause = error.cause instanceof Error ? error.cause : error;
  if (cause instanceof Refusal) {
    throw cause;
  }
  if ((error.status ?? error.cause?.status) === 429) {
    throw unavailable('The provider is limiting requests.');
  }
  const code = error.error ?? error.cause?.[0]?.parameters?.error;
  throw code
    ? fromProvider(code)
    : failed(`The provider's answer was refused: ${cause.message}.`);
};
