// Parts for the routes' JSON schemas, which also make the OpenAPI document.
import { MAX_LENGTH, WEB_LINK } from '@sidelight/rules';

export const SLUG = /^[a-z0-9]([a-z0-9-]{0,38}[a-z0-9])?$/;

/** What to tell a caller whose text fails each pattern. */
export const PATTERN_WORDS = new Map();

export const matching = (pattern, words, rest) => {
  PATTERN_WORDS.set(pattern.source, words);
  return { type: 'string', pattern: pattern.source, ...rest };
};

export const string = { type: 'string' };
export const integer = { type: 'integer' };
export const boolean = { type: 'boolean' };

export const uuid = matching(
  /^[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$/,
  'be a UUID',
  { format: 'uuid' },
);
export const date = matching(
  /^2[01]\d\d-\d\d-\d\d$/,
  'be a date from 2000 to 2199, such as 2027-01-31',
  { format: 'date' },
);
export const time = matching(
  /^2[01]\d\d-\d\d-\d\dT\d\d:\d\d(:\d\d(\.\d{1,9})?)?(Z|[+-][01]\d:?\d\d)$/,
  'be a time from 2000 to 2199 with an offset, such as 2027-01-31T09:30:00Z',
  { format: 'date-time' },
);
export const name = matching(/\S/, 'not be blank', {
  maxLength: MAX_LENGTH.name,
});
export const webLink = matching(WEB_LINK, 'be an http or https address', {
  maxLength: MAX_LENGTH.url,
});

export const text = maxLength => ({ type: 'string', maxLength });
export const listOf = items => ({ type: 'array', items });
export const oneOf = values => ({ type: 'string', enum: values });

export const orNull = schema => ({
  ...schema,
  type: [schema.type, 'null'],
  ...(schema.enum && { enum: [...schema.enum, null] }),
});

/** An object with these fields and no others. */
export const object = (required, optional) => ({
  type: 'object',
  properties: { ...required, ...optional },
  required: Object.keys(required),
  additionalProperties: false,
});

/** A PATCH body: any of these fields, but at least one. */
export const changes = fields => ({ ...object({}, fields), minProperties: 1 });

export const idParams = {
  type: 'object',
  properties: { id: uuid },
  required: ['id'],
};

export const noContent = { 204: { type: 'null', description: 'Done' } };
