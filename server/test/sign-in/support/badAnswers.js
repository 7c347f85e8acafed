import { createPrivateKey } from 'node:crypto';
import { decodeJwt, SignJWT, UnsecuredJWT } from 'jose';
import { createSigningKey } from '../../../../dev/identity/keys.js';
import { ADMIN_GROUP, logins } from '../../../../dev/identity/logins.js';

/*
 * Each row is [name, the reason audited, what goes wrong], where that is any of:
 * `faults` for the provider, `answer` to change what the browser delivers,
 * `settings`, `login`, and the `code` shown if it is not sign_in_failed.
 */

const ENTRA_GROUPS =
  'http://schemas.microsoft.com/ws/2008/06/identity/claims/groups';
const SIGNATURES = /<ds:Signature.*?<\/ds:Signature>/gs;
const ASSERTION = /<saml:Assertion.*<\/saml:Assertion>/s;

const strangerKey = await createSigningKey();
const minutesAgo = minutes => new Date(Date.now() - minutes * 60_000);
const epoch = date => Math.floor(date / 1000);

const idToken = (claims, signer) => ({
  faults: {
    idToken: (token, key) =>
      new SignJWT({ ...decodeJwt(token), ...claims })
        .setProtectedHeader({ alg: 'RS256', kid: key.jwk.kid })
        .sign(createPrivateKey((signer ?? key).privateKey)),
  },
});

const query = params => ({
  answer({ url }) {
    const changed = new URL(url);
    Object.entries(params).forEach(param => changed.searchParams.set(...param));
    return { url: changed.href };
  },
});

const signed = fields => ({ faults: { saml: fields } });

const edited = edit => ({
  answer: ({ url, form }) => ({
    url,
    form: { ...form, SAMLResponse: btoa(edit(atob(form.SAMLResponse))) },
  }),
});

const promote = xml => xml.replace('>staff<', `>${ADMIN_GROUP}<`);
const unsignedCopy = xml => promote(xml).replace(SIGNATURES, '');
const renamed = xml => xml.replace(/ ID="/g, ' ID="_copy');

// An employee's genuine assertion, with a copy that says admin placed by `arrange`.
const wrapped = arrange => ({
  login: logins.employee,
  ...signed({ signs: ['assertion'] }),
  ...edited(xml =>
    xml.replace(ASSERTION, genuine => arrange(genuine, unsignedCopy(genuine))),
  ),
});

const byAddress = {
  adminClaim: null,
  adminValues: [],
  adminEmails: [logins.admin.email],
};
const unverified = idToken({
  email: logins.admin.email,
  email_verified: false,
});

export const badAnswers = {
  oidc: [
    ['a wrongly signed token', /signature/, idToken({}, strangerKey)],
    [
      'alg: none',
      /"alg"/,
      {
        faults: {
          idToken: token => new UnsecuredJWT(decodeJwt(token)).encode(),
        },
      },
    ],
    [
      'a token signed with the public certificate as a shared secret',
      /"alg"/,
      {
        faults: {
          idToken: (token, key) =>
            new SignJWT(decodeJwt(token))
              .setProtectedHeader({ alg: 'HS256' })
              .sign(new TextEncoder().encode(key.certificate)),
        },
      },
    ],
    ['a wrong issuer', /"iss"/, idToken({ iss: 'https://other.example' })],
    [
      'a wrong issuer in the address',
      /"iss"/,
      query({ iss: 'https://other.example' }),
    ],
    ['a wrong audience', /"aud"/, idToken({ aud: 'another-app' })],
    ['a wrong nonce', /"nonce"/, idToken({ nonce: 'another' })],
    ['no nonce', /"nonce"/, idToken({ nonce: undefined })],
    ['a wrong state', /no sign-in/, query({ state: 'another' })],
    ['no state', /no sign-in/, query({ state: '' })],
    ['a wrong code', /invalid_grant/, query({ code: 'another' })],
    ['a cancelled sign-in', /cancelled/, query({ error: 'access_denied' })],
    ['a refused scope', /Allow the client/, query({ error: 'invalid_scope' })],
    ['an expired token', /"exp"/, idToken({ exp: epoch(minutesAgo(10)) })],
    [
      'a stale sign-in',
      /did not ask again/,
      {
        ...idToken({ auth_time: epoch(minutesAgo(1)) }),
        code: 'sign_in_stale',
      },
    ],
    [
      'no sign-in time',
      /did not say when/,
      { ...idToken({ auth_time: undefined }), code: 'sign_in_stale' },
    ],
    [
      'an unverified address',
      /not verified/,
      { ...unverified, settings: byAddress, code: 'admin_required' },
    ],
    [
      'an unverified address used as the admin claim',
      /not verified/,
      {
        ...unverified,
        settings: { adminClaim: 'email', adminValues: [logins.admin.email] },
        code: 'admin_required',
      },
    ],
    [
      'an admin’s address beside userinfo that verifies another',
      /not on the admin list/,
      {
        ...idToken({ email: logins.admin.email }),
        login: logins.employee,
        settings: byAddress,
        code: 'admin_required',
      },
    ],
    [
      'an employee',
      /none of the admin values/,
      { login: logins.employee, code: 'admin_required' },
    ],
    [
      'group overage',
      /too many groups/,
      {
        ...idToken({ _claim_names: { groups: 'src1' } }),
        login: logins.employee,
        code: 'group_overage',
      },
    ],
  ],

  saml: [
    [
      'an unsigned assertion',
      /not signed/,
      edited(xml => xml.replace(SIGNATURES, '')),
    ],
    ...[['assertion'], ['response'], ['assertion', 'response']].map(signs => [
      `an altered assertion, with the ${signs.join(' and ')} signed`,
      /not signed/,
      { ...signed({ signs }), ...edited(promote), login: logins.employee },
    ]),
    ['a wrongly signed assertion', /not signed/, signed({ key: strangerKey })],
    [
      'a copy before the signed assertion',
      /not signed/,
      wrapped((genuine, copy) => renamed(copy) + genuine),
    ],
    [
      'a copy after the signed assertion',
      /not signed/,
      wrapped((genuine, copy) => genuine + renamed(copy)),
    ],
    [
      'a copy wrapped around the signed assertion',
      /not signed/,
      wrapped((genuine, copy) =>
        renamed(copy).replace('<saml:Subject>', `${genuine}$&`),
      ),
    ],
    [
      'a copy with the signature, and the signed assertion in an extension',
      /not signed/,
      wrapped(
        genuine =>
          `<samlp:Extensions>${genuine}</samlp:Extensions>${renamed(
            promote(genuine),
          )}`,
      ),
    ],
    [
      'a copy wrapped around the signed response',
      /not signed/,
      {
        login: logins.employee,
        ...signed({ signs: ['response'] }),
        ...edited(xml =>
          renamed(promote(xml)).replace('</ds:Signature>', `${xml}$&`),
        ),
      },
    ],
    [
      'a comment that cuts a signed address short',
      /not on the admin list/,
      {
        ...signed({ nameId: `${logins.admin.email}.other.example` }),
        ...edited(xml => xml.replace('.other.example', '<!---->$&')),
        settings: byAddress,
        code: 'admin_required',
      },
    ],
    [
      'a DOCTYPE',
      /DOCTYPE/,
      edited(xml => `<!DOCTYPE r [<!ENTITY a "b">]>${xml}`),
    ],
    ['broken XML', /well-formed/, edited(xml => xml.slice(0, -40))],
    [
      'deep nesting',
      /too deeply/,
      edited(() => '<a>'.repeat(500) + '</a>'.repeat(500)),
    ],
    [
      'a flood of elements',
      /too many/,
      edited(xml =>
        xml.replace('<saml:Subject>', `${'<a/>'.repeat(20_000)}$&`),
      ),
    ],
    [
      'a failure status',
      /did not sign/,
      edited(xml => xml.replace(':Success', ':Responder')),
    ],
    ['a wrong issuer', /another issuer/, signed({ issuer: 'urn:other' })],
    ['a wrong audience', /audience/, signed({ audience: 'urn:other' })],
    [
      'a wrong recipient',
      /recipient/,
      signed({ recipient: 'https://other.example/acs' }),
    ],
    [
      'a wrong destination',
      /destination/,
      signed({ destination: 'https://other.example/acs' }),
    ],
    [
      'the answer to another request',
      /does not answer/,
      signed({ inResponseTo: '_other' }),
    ],
    [
      'an unsolicited assertion',
      /does not answer/,
      signed({ inResponseTo: undefined }),
    ],
    [
      'a response without a relay state',
      /no sign-in/,
      {
        answer: ({ url, form: { SAMLResponse } }) => ({
          url,
          form: { SAMLResponse },
        }),
      },
    ],
    [
      'an expired assertion',
      /expired/,
      { ...signed({ notOnOrAfter: minutesAgo(10) }), code: 'sign_in_expired' },
    ],
    [
      'an assertion that is not valid yet',
      /not valid yet/,
      { ...signed({ notBefore: minutesAgo(-60) }), code: 'sign_in_expired' },
    ],
    [
      'an assertion that never expires',
      /no usable/,
      signed({ notOnOrAfter: undefined }),
    ],
    [
      'a stale sign-in',
      /did not ask again/,
      { ...signed({ authnInstant: minutesAgo(1) }), code: 'sign_in_stale' },
    ],
    [
      'no sign-in time',
      /did not say when/,
      { ...signed({ authnInstant: undefined }), code: 'sign_in_stale' },
    ],
    [
      'a transient name and no address',
      /lasting name/,
      signed({
        nameId: '_1',
        nameIdFormat: 'urn:oasis:names:tc:SAML:2.0:nameid-format:transient',
      }),
    ],
    [
      'an employee',
      /none of the admin values/,
      { login: logins.employee, code: 'admin_required' },
    ],
    [
      'group overage',
      /too many groups/,
      {
        ...signed({
          attributes: [
            [
              'http://schemas.microsoft.com/claims/groups.link',
              ['https://graph.example'],
            ],
          ],
        }),
        settings: { adminClaim: ENTRA_GROUPS },
        code: 'group_overage',
      },
    ],
  ],
};
