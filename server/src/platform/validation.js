import AjvCompiler from '@fastify/ajv-compiler';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { invalid } from './problems.js';
import { PATTERN_WORDS } from './schemas.js';

const demand = ({ keyword, params, message }) => {
  switch (keyword) {
    case 'additionalProperties':
      return `has an unknown field, ${params.additionalProperty.slice(0, 60)}`;
    case 'required':
      return `needs ${params.missingProperty}`;
    case 'minProperties':
      return 'names nothing to change';
    case 'enum':
      return `must be one of ${params.allowedValues.map(String).join(', ')}`;
    default:
      return PATTERN_WORDS.has(params.pattern)
        ? `must ${PATTERN_WORDS.get(params.pattern)}`
        : message.replace('NOT', 'not');
  }
};

// An address holds only text, so its values are converted. A body's are not:
// null must not turn into 0.
const buildValidator = externalSchemas => {
  const [converting, exact] = [true, false].map(coerceTypes =>
    AjvCompiler()(externalSchemas, {
      // ISO 8601 may leave out the seconds, which the built-in format demands.
      onCreate: ajv =>
        ajv.addFormat('date-time', text => isValid(parseISO(text))),
      customOptions: {
        coerceTypes,
        removeAdditional: false,
        allowUnionTypes: true,
      },
    }),
  );
  return route => (route.httpPart === 'body' ? exact : converting)(route);
};

/** Fastify options that refuse bad input in words naming the field. */
export const validationOptions = {
  schemaController: { compilersFactory: { buildValidator } },
  schemaErrorFormatter: ([error], part) => {
    const field = error.instancePath.slice(1).replaceAll('/', '.');
    return invalid(`${field || `The ${part}`} ${demand(error)}.`);
  },
};

/** Reads a missing or empty JSON body as `{}`. */
export const acceptEmptyBodies = app => {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => parseJson(request, body || '{}', done),
  );
  app.addHook('preValidation', (request, reply, done) => {
    request.body ??= {};
    done();
  });
};
