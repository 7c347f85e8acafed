import { failed } from '../refusal.js';
import { parseXml, select, selectText } from './xml.js';

const WS_CLAIMS = 'http://schemas.xmlsoap.org/ws/2005/05/identity/claims';
const ENTRA_GROUPS =
  'http://schemas.microsoft.com/ws/2008/06/identity/claims/groups';
const ENTRA_GROUPS_LINK = 'http://schemas.microsoft.com/claims/groups.link';
const BEARER = 'urn:oasis:names:tc:SAML:2.0:cm:bearer';

const EMAIL = [
  'email',
  'mail',
  `${WS_CLAIMS}/emailaddress`,
  'urn:oid:0.9.2342.19200300.100.1.3',
  'urn:oid:1.2.840.113549.1.9.1',
];
const DISPLAY_NAME = [
  'displayName',
  'name',
  'http://schemas.microsoft.com/identity/claims/displayname',
  'urn:oid:2.16.840.1.113730.3.1.241',
];

// node-saml keeps only the last of a repeated attribute, and Keycloak repeats one for each role.
const readAttributes = assertion => {
  const attributes = new Map();
  for (const node of select(
    'saml:AttributeStatement/saml:Attribute',
    assertion,
  )) {
    const name = node.getAttribute('Name');
    const values = select('saml:AttributeValue', node).map(value =>
      value.textContent.trim(),
    );
    attributes.set(name, [...(attributes.get(name) ?? []), ...values]);
  }
  return attributes;
};

// node-saml only warns about a wrong recipient.
const checkRecipient = (assertion, { acsUrl, requestId }) => {
  const meantForUs = select(
    `saml:Subject/saml:SubjectConfirmation[@Method="${BEARER}"]/saml:SubjectConfirmationData`,
    assertion,
  ).some(
    data =>
      data.getAttribute('Recipient') === acsUrl &&
      data.getAttribute('InResponseTo') === requestId,
  );
  if (!meantForUs) {
    throw failed(`The assertion's recipient is not ${acsUrl}.`);
  }
};

/** The identity in an assertion whose signature has been verified. */
export const readAssertion = (xml, expected) => {
  const assertion = parseXml(xml, 'The assertion').documentElement;
  checkRecipient(assertion, expected);

  const attributes = readAttributes(assertion);
  const first = names =>
    names.map(name => attributes.get(name)?.[0]).find(Boolean) ?? null;
  const nameId = selectText('saml:Subject/saml:NameID', assertion);
  const format = selectText('saml:Subject/saml:NameID/@Format', assertion);
  const email = first(EMAIL) ?? (nameId.includes('@') ? nameId : null);
  // A transient name would make the same person somebody new at every sign-in.
  const subject = format.endsWith(':transient') ? email : nameId;
  if (!subject) {
    throw failed(
      'The assertion has no lasting name ID. Set its format to persistent or email.',
    );
  }
  return {
    issuer: selectText('saml:Issuer', assertion),
    subject,
    name: first(DISPLAY_NAME),
    email,
    emailVerified: Boolean(email),
    authenticatedAt: Date.parse(
      selectText('saml:AuthnStatement/@AuthnInstant', assertion),
    ),
    claims: { NameID: [nameId], ...Object.fromEntries(attributes) },
    withheldClaims: attributes.has(ENTRA_GROUPS_LINK) ? [ENTRA_GROUPS] : [],
  };
};
