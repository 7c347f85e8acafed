import { isGoogle } from './protocols/addresses.js';
import { failed, Refusal } from './refusal.js';

const UNVERIFIED =
  'The provider has not verified the address (“email_verified”, or “xms_edov” in Entra ID).';

// toLowerCase() would fold look-alikes such as the Kelvin sign into ASCII.
const foldCase = address => address.replace(/[A-Z]/g, c => c.toLowerCase());

/** The values at a dotted path, in which a name may itself contain dots. */
export const claimValues = (claims, path) => {
  if (Array.isArray(claims)) {
    return claims.flatMap(item => claimValues(item, path));
  }
  if (claims === null || typeof claims !== 'object') {
    return [];
  }
  return Object.entries(claims).flatMap(([name, value]) => {
    if (name === path) {
      return [value]
        .flat()
        .filter(item => typeof item !== 'object')
        .map(String);
    }
    return path.startsWith(`${name}.`)
      ? claimValues(value, path.slice(name.length + 1))
      : [];
  });
};

const whyNotByClaim = ({ adminClaim, adminValues }, identity) => {
  if (adminClaim === 'email' && !identity.emailVerified) {
    return UNVERIFIED;
  }
  const values = claimValues(identity.claims, adminClaim);
  if (values.length === 0) {
    return `The provider sent no “${adminClaim}”.`;
  }
  return values.some(value => adminValues.includes(value))
    ? null
    : `“${adminClaim}” holds none of the admin values.`;
};

const whyNotByAddress = ({ adminEmails }, { email, emailVerified }) => {
  if (!email || !adminEmails.map(foldCase).includes(foldCase(email))) {
    return 'The address is not on the admin list.';
  }
  return emailVerified ? null : UNVERIFIED;
};

/** Why this person is not an admin, or null if they are one. */
export const adminRefusal = (settings, identity) => {
  const reasons = [
    ...(settings.adminClaim ? [whyNotByClaim(settings, identity)] : []),
    ...(settings.adminEmails.length
      ? [whyNotByAddress(settings, identity)]
      : []),
  ];
  if (reasons.includes(null)) {
    return null;
  }
  if (identity.withheldClaims.includes(settings.adminClaim)) {
    return new Refusal(
      'group_overage',
      'The account is in too many groups, so the provider left the list out. Use an app role in place of a group.',
    );
  }
  return new Refusal(
    'admin_required',
    reasons.join(' ') || 'Nobody has been made an admin.',
  );
};

/** Google's one issuer vouches for every Google account; `hd` names the Workspace that manages it. */
export const outsiderRefusal = (
  { protocol, provider, adminEmails },
  { claims },
) => {
  const isOutsider =
    protocol === 'oidc' &&
    isGoogle(provider.issuer) &&
    !adminEmails.some(
      address => claims.hd && foldCase(address).endsWith(`@${claims.hd}`),
    );
  return isOutsider
    ? failed(
        'The Google account is not managed under the domain of any admin address.',
      )
    : null;
};
