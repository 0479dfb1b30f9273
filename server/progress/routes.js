import { route } from '../http/access.js';
import { id, integer, listOf, object, text } from '../http/shapes.js';
import { COUNT_NAMES, readProgress } from './queries.js';

const counts = Object.fromEntries(COUNT_NAMES.map((name) => [name, integer]));
const PROGRESS = object(
  { ready: integer, ...counts },
  { users: listOf(object({ id, displayName: text, ...counts })) },
);

export async function progressRoutes(app, { timeZone }) {
  app.get(
    '/progress',
    route('pick', "Open work and today's finished work: a picker's own, a supervisor's whole team", {
      response: { 200: PROGRESS },
    }),
    (request) => request.read(readProgress, timeZone),
  );
}
