import { extname } from 'node:path';
import helmet from '@fastify/helmet';
import staticFiles from '@fastify/static';
import { ANYONE } from './access.js';

const HASHED_NAME = /[.-][0-9a-f]{32}(@[\d.]+x)?\.\w+$/;

const CONTENT_POLICY = {
  defaultSrc: ["'self'"],
  // react-native-web writes its styles into the page.
  styleSrc: ["'self'", "'unsafe-inline'"],
  imgSrc: ["'self'", 'data:'],
  objectSrc: ["'none'"],
  baseUri: ["'none'"],
  formAction: ["'self'"],
  frameAncestors: ["'none'"],
};

const PAGE = { method: ['GET', 'HEAD'], config: { who: ANYONE }, schema: { hide: true } };

function sendFile(request, reply) {
  const path = request.params['*'];
  // A path with no extension is one of the app's own screens.
  const file = extname(path) ? path : 'index.html';
  const caching = HASHED_NAME.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache';
  return reply.header('cache-control', caching).sendFile(file);
}

export async function webApp(app, { webDir }) {
  await app.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives: CONTENT_POLICY },
    frameguard: { action: 'deny' },
    hsts: false,
  });
  await app.register(staticFiles, { root: webDir, serve: false, preCompressed: true, cacheControl: false });

  app.route({ ...PAGE, url: '/app/*', handler: sendFile });
  for (const url of ['/', '/app']) {
    app.route({ ...PAGE, url, handler: (request, reply) => reply.redirect('/app/') });
  }
}
