const WS_CLAIMS = 'http://schemas.xmlsoap.org/ws/2005/05/identity/claims';
const ENTRA_ROLE =
  'http://schemas.microsoft.com/ws/2008/06/identity/claims/role';

const verified = ({ name, email }) => ({ name, email, email_verified: true });

// How each vendor signs and where it puts roles, as its documentation describes.
export const vendors = {
  entra: {
    asksAgain: true,
    oidc: {
      adminClaim: 'roles',
      idToken: ({ name, email, groups }) => ({ name, email, roles: groups }),
      userinfo: ({ name, email }) => ({ name, email }),
    },
    saml: {
      adminClaim: ENTRA_ROLE,
      signs: ['assertion'],
      attributes: ({ name, email, groups }) => [
        ['http://schemas.microsoft.com/identity/claims/displayname', [name]],
        [`${WS_CLAIMS}/emailaddress`, [email]],
        [ENTRA_ROLE, groups],
      ],
    },
  },
  okta: {
    asksAgain: true,
    oidc: {
      adminClaim: 'groups',
      idToken: () => ({}),
      userinfo: account => ({ ...verified(account), groups: account.groups }),
    },
    saml: {
      adminClaim: 'groups',
      signs: ['assertion', 'response'],
      attributes: ({ name, groups }) => [
        ['displayName', [name]],
        ['groups', groups],
      ],
    },
  },
  google: {
    asksAgain: false,
    oidc: {
      idToken: account => ({ ...verified(account), hd: 'sidelight.example' }),
      userinfo: verified,
    },
    saml: {
      adminClaim: 'groups',
      entityId: 'https://accounts.google.com/o/saml2?idpid=stand-in',
      signs: ['assertion'],
      attributes: ({ groups }) => [['groups', groups]],
    },
  },
  keycloak: {
    asksAgain: true,
    oidc: {
      adminClaim: 'realm_access.roles',
      idToken: account => ({
        ...verified(account),
        realm_access: { roles: account.groups },
      }),
      userinfo: verified,
    },
    saml: {
      adminClaim: 'Role',
      signs: ['response'],
      wantsSignedRequests: true,
      attributes: ({ groups }) => groups.map(group => ['Role', [group]]),
    },
  },
};
