import { audit } from '../../platform/audit.js';
import { adminRefusal, outsiderRefusal } from '../admission.js';
import { freshnessRefusal } from '../freshness.js';
import { toPerson } from '../sessions.js';

const SWITCH_ON = {
  oidc: {
    fresh:
      'Switch on the “auth_time” claim for the ID token, and check both clocks.',
    name: '“name”',
    email: '“email”',
  },
  saml: {
    fresh:
      'Make the provider honour “ForceAuthn” and include an “AuthnStatement”, and check both clocks.',
    name: '“displayName”',
    email: '“email”',
  },
};

const finding = (check, refusal, success, remedy = '') =>
  refusal
    ? { check, status: 'failed', detail: `${refusal.message} ${remedy}`.trim() }
    : { check, status: 'passed', detail: success };

const freshness = ({ settings, startedAt }, identity) =>
  settings.phoneOnly
    ? finding(
        'fresh',
        null,
        'Not demanded: tablets are approved from a phone only.',
      )
    : finding(
        'fresh',
        freshnessRefusal(identity, startedAt),
        'The provider asked for a sign-in and confirmed its time.',
        SWITCH_ON[settings.protocol].fresh,
      );

const profile = ({ protocol }, identity) => {
  const missing = ['name', 'email']
    .filter(field => !identity[field])
    .map(field => SWITCH_ON[protocol][field])
    .join(' and ');
  return missing === ''
    ? finding('profile', null, `${identity.name}, ${identity.email}`)
    : {
        check: 'profile',
        status: 'advice',
        detail: `Switch on ${missing} so that people can be recognised in Sidelight.`,
      };
};

const judge = (attempt, identity) => [
  finding(
    'response',
    outsiderRefusal(attempt.settings, identity),
    `Signed by ${identity.issuer}.`,
  ),
  finding(
    'admin',
    adminRefusal(attempt.settings, identity),
    'This account is an admin.',
    'Compare your choice of admins with the claims below, and switch on any that is missing.',
  ),
  freshness(attempt, identity),
  profile(attempt.settings, identity),
];

/** Records what a test sign-in showed. It opens no session, and only its first answer counts. */
export const saveTestResult = async (
  request,
  attempt,
  { identity, refusal },
) => {
  if (attempt.answers > 1) {
    return;
  }
  const findings = identity
    ? judge(attempt, identity)
    : [finding('response', refusal)];
  const passed = findings.every(({ status }) => status !== 'failed');
  const person = identity && toPerson(identity);
  const result = { passed, findings, person, claims: identity?.claims ?? {} };
  await request.db.transact(async tx => {
    await tx`
      update sign_on_settings set test_result = ${tx.json(result)}
      where id = ${attempt.settingsId}`;
    await audit(
      tx,
      { caller: person, ip: request.ip },
      'signOn.tested',
      attempt.settings.provider.issuer,
      { passed },
    );
  });
};
