import * as is from '../../platform/schemas.js';

const settings = is.object(
  {
    protocol: is.oneOf(['oidc', 'saml']),
    issuer: is.string,
    adminClaim: is.orNull(is.string),
    adminValues: is.listOf(is.string),
    adminEmails: is.listOf(is.string),
    phoneOnly: is.boolean,
  },
  {
    clientId: is.string,
    metadataUrl: is.string,
    metadataXml: is.string,
    certificates: is.listOf(
      is.object({ fingerprint: is.string, expiresAt: is.string }),
    ),
  },
);

const testResult = is.object({
  passed: is.boolean,
  findings: is.listOf(
    is.object({
      check: is.oneOf(['response', 'admin', 'fresh', 'profile']),
      status: is.oneOf(['passed', 'advice', 'failed']),
      detail: is.string,
    }),
  ),
  claims: { type: 'object', additionalProperties: true },
});

export const signOnSchema = is.object({
  ours: is.object({
    redirectUri: is.string,
    acsUrl: is.string,
    entityId: is.string,
    metadataUrl: is.string,
    certificateUrl: is.string,
  }),
  live: is.orNull(settings),
  test: is.orNull(
    is.object({ id: is.uuid, settings, result: is.orNull(testResult) }),
  ),
  certificateExpiresAt: is.orNull(is.string),
});
