import Fastify from 'fastify';
import { authRoutes } from './auth/routes.js';
import { ANYONE, guardRoutes, route } from './http/access.js';
import { answerError, answerNotFound } from './http/errors.js';
import { VALIDATOR_OPTIONS, readInput, refuseShape } from './http/input.js';
import { describeRoutes } from './http/openApi.js';
import { boolean, object } from './http/shapes.js';
import { secureTransport } from './http/transport.js';
import { webApp } from './http/webApp.js';
import { indentRoutes } from './indents/routes.js';
import { masterRoutes } from './masters/routes.js';
import { progressRoutes } from './progress/routes.js';
import { runRoutes } from './runs/routes.js';
import { searchRoutes } from './search/routes.js';
import { templateRoutes } from './templates/routes.js';
import { userRoutes } from './users/routes.js';

const SUBJECTS = [
  authRoutes,
  userRoutes,
  masterRoutes,
  templateRoutes,
  runRoutes,
  indentRoutes,
  searchRoutes,
  progressRoutes,
];

async function checkHealth({ db }) {
  await db.selectFrom('epoch').select('id').execute();
  return { ok: true };
}

/** The whole HTTP application, not yet listening. */
export async function buildApp(database, settings) {
  const app = Fastify({
    https: settings.tls,
    trustProxy: settings.proxies ?? false,
    bodyLimit: 2 * 1024 * 1024,
    requestTimeout: 60_000,
    exposeHeadRoutes: false,
    return503OnClosing: false,
    ajv: VALIDATOR_OPTIONS,
    schemaErrorFormatter: refuseShape,
    frameworkErrors: answerError,
  });
  app.setErrorHandler(answerError).setNotFoundHandler(answerNotFound);
  secureTransport(app, settings);
  guardRoutes(app, database);
  readInput(app);
  await describeRoutes(app);

  app.get(
    '/health',
    route(ANYONE, 'Whether the database answers', { response: { 200: object({ ok: boolean }) } }),
    (request) => request.read(checkHealth),
  );
  for (const routes of SUBJECTS) app.register(routes, settings);
  if (settings.webDir) app.register(webApp, settings);
  return app;
}
