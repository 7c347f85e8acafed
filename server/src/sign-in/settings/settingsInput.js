import { invalid } from '../../platform/problems.js';
import * as is from '../../platform/schemas.js';
import { validationOptions } from '../../platform/validation.js';
import { isGoogle } from '../protocols/addresses.js';
import { protocols } from '../protocols/index.js';
import { onRefusal } from '../refusal.js';
import { SECRET_PURPOSE } from './settingsStore.js';

const filled = maxLength => is.matching(/\S/, 'not be blank', { maxLength });
const shortListOf = items => ({ ...is.listOf(items), maxItems: 200 });
const address = is.matching(/^[^\s@]+@[^\s@]+$/, 'be an email address', {
  maxLength: 254,
  examples: ['admin@example.com'],
});

export const settingsInput = is.object(
  { protocol: is.oneOf(Object.keys(protocols)) },
  {
    issuer: is.webLink,
    clientId: filled(500),
    clientSecret: filled(2000),
    metadataUrl: is.webLink,
    metadataXml: filled(200_000),
    adminClaim: is.orNull(is.text(500)),
    adminValues: shortListOf(filled(500)),
    adminEmails: shortListOf(address),
    phoneOnly: is.boolean,
  },
);

let validate;

/** Holds an operator's file to the schema that the route uses. */
export const checkSettingsShape = input => {
  const { schemaController, schemaErrorFormatter } = validationOptions;
  const { buildValidator } = schemaController.compilersFactory;
  validate ??= buildValidator({})({ schema: settingsInput, httpPart: 'body' });
  if (!validate(input)) {
    throw schemaErrorFormatter(validate.errors, 'file');
  }
};

const checkFields = input => {
  if (input.protocol === 'oidc' && !(input.issuer && input.clientId)) {
    throw invalid('OpenID Connect needs issuer and clientId.');
  }
  if (input.protocol === 'saml' && !input.metadataUrl === !input.metadataXml) {
    throw invalid('SAML needs either metadataUrl or metadataXml.');
  }
  if (input.adminValues?.length && !input.adminClaim) {
    throw invalid('adminValues needs adminClaim, the claim that holds them.');
  }
};

// Keeping a secret for another issuer would hand it to whoever runs that issuer.
const keptSecret = ({ issuer, clientId }, stored) => {
  const same = stored.find(
    ({ provider }) =>
      provider.issuer === issuer && provider.clientId === clientId,
  );
  if (!same) {
    throw invalid('OpenID Connect needs clientSecret.');
  }
  return same.sealedSecret;
};

export const asInvalid = onRefusal(({ message }) => {
  throw invalid(message);
});

/** Checks an admin's entries against the provider. A secret left out is taken from `stored`. */
export const prepareSettings = async (
  { outbound, secrets },
  tenantId,
  input,
  stored = [],
) => {
  checkFields(input);
  const { protocol, clientSecret } = input;
  const provider = await protocols[protocol]
    .inspect(outbound, input)
    .catch(asInvalid);
  const sealSecret = () =>
    clientSecret
      ? secrets.seal(tenantId, SECRET_PURPOSE, clientSecret)
      : keptSecret(provider, stored);
  return {
    protocol,
    provider,
    sealedSecret: protocol === 'oidc' ? sealSecret() : null,
    adminClaim: input.adminClaim || null,
    adminValues: input.adminValues ?? [],
    adminEmails: input.adminEmails ?? [],
    phoneOnly: input.phoneOnly || isGoogle(provider.issuer),
  };
};
