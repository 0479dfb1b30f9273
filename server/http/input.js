import { Refusal } from '../../rules/refusals.js';

// Fastify converts types unless told not to, and "5" must never become 5 in a body.
export const VALIDATOR_OPTIONS = { customOptions: { coerceTypes: false, allowUnionTypes: true } };

const FROM_URL = {
  integer: (text) => (/^\d+$/.test(text) ? Number(text) : text),
  boolean: (text) => (text === 'true' || text === 'false' ? text === 'true' : text),
};

const MESSAGES = {
  maxLength: (subject, { limit }) => `${subject} is too long. Use ${limit} characters or fewer.`,
  maxItems: (subject, { limit }) => `${subject} has too many entries. Use ${limit} or fewer.`,
  enum: (subject, { allowedValues }) => `${subject} must be one of: ${allowedValues.join(', ')}.`,
};

/** Turns the validator's first complaint into a sentence. */
export function refuseShape([{ instancePath, keyword, params, message }]) {
  const path = instancePath.split('/').slice(1);
  const isAnswer = path[0] === 'answers' && path.length > 1;
  const subject = isAnswer ? 'An answer' : path.length > 0 ? `"${path.join('.')}"` : 'The request';
  return new Refusal('bad_request', {
    message: MESSAGES[keyword]?.(subject, params) ?? `${subject} ${message}.`,
    field: path.at(-1) ?? params.missingProperty,
  });
}

// PostgreSQL cannot store it.
const nulRefusal = () =>
  new Refusal('bad_request', {
    message: 'Some text holds a hidden character (NUL) that cannot be saved. Erase it and type it again.',
  });

const escapesNul = (json) => json.includes('\\u0000') && json.replaceAll('\\\\', '').includes('\\u0000');

/** The fields of a route's path and query whose text stands for a number or a boolean. */
const typedUrlFields = ({ params, querystring } = {}) =>
  Object.entries({ params, query: querystring }).flatMap(([part, shape]) =>
    Object.entries(shape?.properties ?? {})
      .filter(([, { type }]) => type in FROM_URL)
      .map(([name, { type }]) => ({ part, name, convert: FROM_URL[type] })),
  );

/** Reads every body as JSON, an absent one as `{}`, and gives path and query values their declared types. */
export function readInput(app) {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'string' }, (request, json, done) => {
    if (json === '') done(null, undefined);
    else if (escapesNul(json)) done(nulRefusal());
    else parseJson(request, json, done);
  });

  app.addHook('onRoute', (route) => {
    const typed = typedUrlFields(route.schema);
    route.preValidation = (request, reply, done) => {
      if (request.body === undefined) request.body = {};
      for (const { part, name, convert } of typed) {
        if (name in request[part]) request[part][name] = convert(request[part][name]);
      }
      done(request.url.includes('%00') ? nulRefusal() : undefined);
    };
  });
}
