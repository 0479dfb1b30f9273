import { Refusal } from '../../rules/refusals.js';

const SERVER_ERROR = {
  code: 'server_error',
  message: 'The server could not do that. Try again in a moment.',
};

function asRefusal(error) {
  if (error instanceof Refusal) return error;
  if (error.statusCode === 413) return new Refusal('too_large');
  return error.statusCode >= 400 && error.statusCode < 500 ? new Refusal('bad_request') : null;
}

export function answerError(error, request, reply) {
  const refusal = asRefusal(error);
  // The stack alone: a request, or a database error's other fields, may hold a secret or an answer.
  if (!refusal) console.error(`${request.method} ${request.routeOptions.url} failed: ${error.stack}`);
  reply
    .code(refusal?.status ?? 500)
    .header('cache-control', 'no-store')
    .send(refusal?.body ?? SERVER_ERROR);
}

export const answerNotFound = (request, reply) => answerError(new Refusal('not_found'), request, reply);
