import { randomUUID } from 'node:crypto';
import samlify from 'samlify';
import { askForPassword, sendAutoPost } from './pages.js';
import { samlResponse } from './samlResponse.js';

const { binding, format } = samlify.Constants.namespace;
const COOKIE = 'local_saml_session';
const VALID_MS = 5 * 60_000;

// samlify parses nothing until it has a validator; the only sender here is our own server.
samlify.setSchemaValidator({ validate: async () => 'accepted' });

const readRequest = url =>
  samlify.Extractor.extract(
    samlify.Utility.inflateString(url.searchParams.get('SAMLRequest')),
    [
      { key: 'id', localPath: ['AuthnRequest'], attributes: ['ID'] },
      { key: 'force', localPath: ['AuthnRequest'], attributes: ['ForceAuthn'] },
      { key: 'issuer', localPath: ['AuthnRequest', 'Issuer'], attributes: [] },
    ],
  );

export const createSaml = (origin, switches) => {
  const metadataUrl = `${origin}/saml/metadata`;
  const acsUrls = new Map();
  const sessions = new Map();
  const entityId = () => switches.vendor.saml.entityId ?? metadataUrl;

  const identityProvider = keys =>
    samlify.IdentityProvider({
      entityID: entityId(),
      privateKey: keys[0].privateKey,
      signingCert: keys.map(key => key.certificate),
      wantAuthnRequestsSigned: !!switches.vendor.saml.wantsSignedRequests,
      singleSignOnService: [
        { Binding: binding.redirect, Location: `${origin}/saml/sso` },
      ],
      singleLogoutService: [
        { Binding: binding.redirect, Location: `${origin}/saml/logout` },
      ],
    });

  const metadata = () => identityProvider(switches.keys).getMetadata();

  const checkSignature = async (url, issuer) => {
    const sender = samlify.ServiceProvider({
      metadata: await (await fetch(issuer)).text(),
    });
    await identityProvider(switches.keys).parseLoginRequest(
      sender,
      'redirect',
      {
        query: Object.fromEntries(url.searchParams),
        octetString: url.search.slice(1).replace(/&Signature=[^&]*/, ''),
      },
    );
  };

  const sign = async fields => {
    const receiver = samlify.ServiceProvider({
      entityID: fields.audience,
      wantAssertionsSigned: fields.signs.includes('assertion'),
      wantMessageSigned: fields.signs.includes('response'),
      assertionConsumerService: [
        { Binding: binding.post, Location: fields.recipient },
      ],
    });
    const { context } = await identityProvider([
      fields.key,
    ]).createLoginResponse(
      receiver,
      {},
      'post',
      {},
      { customTagReplacement: () => ({ context: samlResponse(fields) }) },
    );
    return context;
  };

  const findSession = async (request, response, force) => {
    const id = request.headers.cookie?.match(`${COOKIE}=([\\w-]+)`)?.[1];
    if (sessions.has(id) && !(force && switches.vendor.asksAgain)) {
      return sessions.get(id);
    }
    const account = await askForPassword(request, response);
    if (!account) {
      return null;
    }
    const session = { id: randomUUID(), account, at: new Date() };
    sessions.set(session.id, session);
    response.setHeader(
      'set-cookie',
      `${COOKIE}=${session.id}; Path=/saml; HttpOnly; SameSite=Lax`,
    );
    return session;
  };

  const signIn = async (request, response, url) => {
    const { id, force, issuer } = readRequest(url);
    const acsUrl = acsUrls.get(issuer);
    if (!acsUrl) {
      throw new Error('This application is not registered.');
    }
    if (switches.vendor.saml.wantsSignedRequests) {
      await checkSignature(url, issuer);
    }
    const session = await findSession(request, response, force === 'true');
    if (!session) {
      return;
    }
    sendAutoPost(response, acsUrl, {
      RelayState: url.searchParams.get('RelayState'),
      SAMLResponse: await sign({
        key: switches.keys[0],
        signs: switches.vendor.saml.signs,
        issuer: entityId(),
        audience: issuer,
        destination: acsUrl,
        recipient: acsUrl,
        inResponseTo: id,
        notBefore: new Date(),
        notOnOrAfter: new Date(Date.now() + VALID_MS),
        authnInstant: session.at,
        nameId: session.account.email,
        nameIdFormat: format.emailAddress,
        attributes: switches.vendor.saml.attributes(session.account),
        ...switches.faults.saml,
      }),
    });
  };

  return {
    metadata,
    register(serverUrl) {
      acsUrls.set(
        `${serverUrl}/auth/saml/metadata`,
        `${serverUrl}/auth/saml/acs`,
      );
      return { metadataUrl };
    },
    handle(request, response, url) {
      if (url.href === metadataUrl) {
        response.setHeader('content-type', 'application/samlmetadata+xml');
        return response.end(metadata());
      }
      if (!url.searchParams.has('SAMLRequest')) {
        throw new Error('Start signing in from Sidelight.');
      }
      return signIn(request, response, url);
    },
  };
};
