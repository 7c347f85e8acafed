import ipaddr from 'ipaddr.js';

/** A fault that the operator must mend. Its message is all they need. */
export class SetupError extends Error {}

const LOOPBACK_HOST = /^(localhost|127(\.\d+){3}|\[::1\])$/;

const list = text => text.split(',').map(entry => entry.trim());

const wholeNumber = (min, max) => ({
  must: `be a whole number from ${min} to ${max}`,
  read: text =>
    /^\d+$/.test(text) && +text >= min && +text <= max ? +text : undefined,
});

const url = (must, isFit, spell = ({ href }) => href) => ({
  must,
  read: text =>
    URL.canParse(text) && isFit(new URL(text))
      ? spell(new URL(text))
      : undefined,
});

const listOf = (must, isFit) => ({
  must,
  read: text => (list(text).every(isFit) ? list(text) : undefined),
});

const VARIABLES = {
  databaseUrl: {
    name: 'DATABASE_URL',
    must: 'be a PostgreSQL address, such as postgres://user:password@host/sidelight',
    read: text => (/^postgres(ql)?:\/\//.test(text) ? text : undefined),
  },
  databasePoolSize: {
    name: 'DATABASE_POOL_SIZE',
    fallback: 12,
    ...wholeNumber(2, 500),
  },
  publicUrl: {
    name: 'PUBLIC_URL',
    ...url(
      'be the https address that users reach, without a path (http only on loopback)',
      ({ protocol, hostname, href, origin }) =>
        href === `${origin}/` &&
        (protocol === 'https:' ||
          (protocol === 'http:' && LOOPBACK_HOST.test(hostname))),
      ({ origin }) => origin,
    ),
  },
  secretKey: {
    name: 'SECRET_KEY',
    must: 'have 32 characters or more; `openssl rand -hex 32` makes one',
    read: text => (text.length >= 32 ? text : undefined),
  },
  host: { name: 'HOST', fallback: '127.0.0.1', read: text => text },
  port: { name: 'PORT', fallback: 8080, ...wholeNumber(0, 65535) },
  trustProxy: {
    name: 'TRUST_PROXY',
    fallback: false,
    ...listOf(
      'list the addresses or CIDRs of your proxies, separated by commas',
      entry =>
        /[.:]/.test(entry) &&
        (ipaddr.isValid(entry) || ipaddr.isValidCIDR(entry)),
    ),
  },
  outboundAllow: {
    name: 'OUTBOUND_ALLOW',
    fallback: [],
    ...listOf('list CIDRs, such as 10.1.0.0/16, separated by commas', entry =>
      ipaddr.isValidCIDR(entry),
    ),
  },
  rateLimitPerMinute: {
    name: 'RATE_LIMIT_PER_MINUTE',
    fallback: 1200,
    ...wholeNumber(1, 1_000_000_000),
  },
  speechUrl: {
    name: 'SPEECH_URL',
    fallback: null,
    ...url('be an http or https address', ({ protocol }) =>
      /^https?:$/.test(protocol),
    ),
  },
};

/** Throws a SetupError with one line for each wrong variable. */
export const readSettings = env => {
  const settings = {};
  const faults = [];
  for (const [key, variable] of Object.entries(VARIABLES)) {
    const text = env[variable.name]?.trim();
    settings[key] = text ? variable.read(text) : variable.fallback;
    if (settings[key] === undefined) {
      faults.push(`${variable.name} must ${variable.must}.`);
    }
  }
  if (faults.length > 0) {
    throw new SetupError(faults.join('\n'));
  }
  return settings;
};

export const tenantUrl = (settings, slug) => `${settings.publicUrl}/t/${slug}`;
