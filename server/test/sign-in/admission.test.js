import { DAY } from '@sidelight/rules';
import {
  adminRefusal,
  claimValues,
  outsiderRefusal,
} from '../../src/sign-in/admission.js';
import { freshnessRefusal } from '../../src/sign-in/freshness.js';
import { certificateWarning } from '../../src/sign-in/settings/settingsStore.js';

test.each([
  ['role', { role: 'admin' }, ['admin']],
  ['roles', { roles: ['a', 'b'] }, ['a', 'b']],
  ['is_admin', { is_admin: true }, ['true']],
  ['realm_access.roles', { realm_access: { roles: ['a'] } }, ['a']],
  [
    'resource_access.rooms.example.roles',
    { resource_access: { 'rooms.example': { roles: ['a'] } } },
    ['a'],
  ],
  [
    'https://rooms.example/roles',
    { 'https://rooms.example/roles': ['a'] },
    ['a'],
  ],
  ['groups.name', { groups: [{ name: 'a' }, { name: 'b' }] }, ['a', 'b']],
  ['roles', { roles: { admin: true } }, []],
  ['roles', { roles: null }, []],
  ['roles.length', { roles: ['a'] }, []],
  ['constructor.name', {}, []],
])('reads %s from %j', (path, claims, values) => {
  expect(claimValues(claims, path)).toEqual(values);
});

test.each([
  [
    'a value that only contains the admin value',
    { claims: { groups: 'not-admins' } },
  ],
  ['the admin value in another case', { claims: { groups: ['Admins'] } }],
  ['the admin value in another claim', { claims: { name: 'admins' } }],
  ['a longer address', { email: 'kiosks@rooms.example.other.example' }],
  ['a look-alike address', { email: '\u212Aiosks@rooms.example' }],
])('%s makes no admin', (_, identity) => {
  const settings = {
    adminClaim: 'groups',
    adminValues: ['admins'],
    adminEmails: ['kiosks@rooms.example'],
  };
  const refusal = adminRefusal(settings, {
    claims: {},
    withheldClaims: [],
    emailVerified: true,
    ...identity,
  });
  expect(refusal.code).toBe('admin_required');
});

test.each([
  [180_001, false],
  [180_000, true],
  [-5000, true],
  [-5001, false],
  [NaN, false],
])(
  'a minute on, a sign-in %d ms after the start is fresh: %s',
  (offset, isFresh) => {
    const startedAt = new Date('2027-03-10T10:00:00Z');
    expect(
      !freshnessRefusal(
        { authenticatedAt: +startedAt + offset },
        startedAt,
        +startedAt + 60_000,
      ),
    ).toBe(isFresh);
  },
);

test.each([
  ['rooms.example', true],
  ['other.example', false],
  ['example', false],
  [undefined, false],
])(
  'a Google account managed under %s belongs to the tenant: %s',
  (hd, belongs) => {
    const settings = {
      protocol: 'oidc',
      provider: { issuer: 'https://accounts.google.com' },
      adminEmails: ['Admin@Rooms.example'],
    };
    expect(!outsiderRefusal(settings, { claims: { hd } })).toBe(belongs);
  },
);

test.each([
  [[], null],
  [[31], null],
  [[30], 30],
  [[900, 12], 12],
  [[-3, 900], null],
  [[-400, -3], -3],
])('certificates with %j days left warn about %s', (days, warned) => {
  const now = Date.parse('2027-03-10T10:00:00Z');
  const after = count => new Date(now + count * DAY).toISOString();
  const certificates = days.map(count => ({ expiresAt: after(count) }));
  expect(certificateWarning(certificates, now)).toBe(warned && after(warned));
});
