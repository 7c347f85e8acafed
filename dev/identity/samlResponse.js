import { randomUUID } from 'node:crypto';
import escape from 'escape-html';

const SAML = 'urn:oasis:names:tc:SAML:2.0';

const element = (name, attributes, ...children) => {
  const written = Object.entries(attributes)
    .filter(([, value]) => value !== undefined)
    .map(([key, value]) => ` ${key}="${escape(value.toJSON?.() ?? value)}"`);
  return `<${name}${written.join('')}>${children.join('')}</${name}>`;
};

const saml = (name, ...rest) => element(`saml:${name}`, ...rest);

const header = () => ({
  ID: `_${randomUUID()}`,
  Version: '2.0',
  IssueInstant: new Date(),
});

const subject = fields =>
  saml(
    'Subject',
    {},
    saml('NameID', { Format: fields.nameIdFormat }, escape(fields.nameId)),
    saml(
      'SubjectConfirmation',
      { Method: `${SAML}:cm:bearer` },
      saml('SubjectConfirmationData', {
        NotOnOrAfter: fields.notOnOrAfter,
        Recipient: fields.recipient,
        InResponseTo: fields.inResponseTo,
      }),
    ),
  );

const attribute = ([name, values]) =>
  saml(
    'Attribute',
    { Name: name },
    ...values.map(value => saml('AttributeValue', {}, escape(value))),
  );

const assertion = fields =>
  saml(
    'Assertion',
    header(),
    saml('Issuer', {}, escape(fields.issuer)),
    subject(fields),
    saml(
      'Conditions',
      { NotBefore: fields.notBefore, NotOnOrAfter: fields.notOnOrAfter },
      saml(
        'AudienceRestriction',
        {},
        saml('Audience', {}, escape(fields.audience)),
      ),
    ),
    saml(
      'AuthnStatement',
      { AuthnInstant: fields.authnInstant },
      saml(
        'AuthnContext',
        {},
        saml('AuthnContextClassRef', {}, `${SAML}:ac:classes:Password`),
      ),
    ),
    saml('AttributeStatement', {}, ...fields.attributes.map(attribute)),
  );

/** The unsigned response. samlify's own template has no AuthnStatement and no attributes. */
export const samlResponse = fields =>
  element(
    'samlp:Response',
    {
      'xmlns:samlp': `${SAML}:protocol`,
      'xmlns:saml': `${SAML}:assertion`,
      ...header(),
      Destination: fields.destination,
      InResponseTo: fields.inResponseTo,
    },
    saml('Issuer', {}, escape(fields.issuer)),
    element(
      'samlp:Status',
      {},
      element('samlp:StatusCode', { Value: `${SAML}:status:Success` }),
    ),
    assertion(fields),
  );
