import { readFileSync } from 'node:fs';
import swagger from '@fastify/swagger';
import { ANYONE, rolesFor, route } from './access.js';
import { string } from './shapes.js';

const { name, version } = JSON.parse(readFileSync(new URL('../../package.json', import.meta.url), 'utf8'));

const REFUSAL = {
  type: 'object',
  description: 'A refusal. Some add details, such as `field`, `run` or `template`.',
  required: ['code', 'message'],
  properties: { code: string, message: string },
};

function withAccess({ schema, url, route: { config } }) {
  const access =
    config.who === ANYONE
      ? { security: [] }
      : { security: [{ token: [] }], description: `Roles: ${rolesFor(config.who).join(', ')}.` };
  return { url, schema: { ...schema, ...access, response: { ...schema.response, '4xx': REFUSAL } } };
}

/** Describes the routes that are added after it. */
export async function describeRoutes(app) {
  await app.register(swagger, {
    openapi: {
      info: { title: name, version },
      components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
    },
    transform: withAccess,
  });
  app.get('/openapi.json', route(ANYONE, 'This description'), async () => app.swagger());
}
