import { LIMITS } from '../../rules/limits.js';
import { ROLES } from '../../rules/roles.js';
import { route } from '../http/access.js';
import {
  boolean,
  code,
  id,
  idInPath,
  object,
  oneOf,
  page,
  pageQuery,
  text,
  textUpTo,
  time,
} from '../http/shapes.js';
import { changeUser, createUser, users, withPasswordHash } from './actions.js';

const PROFILE = { username: code, displayName: text, role: oneOf(ROLES) };
const password = textUpTo(LIMITS.password);

export const USER = object({ id, ...PROFILE, active: boolean, createdAt: time });

export async function userRoutes(app) {
  app.get(
    '/users',
    route('readMasters', 'List or search users', {
      querystring: pageQuery({ q: text }),
      response: { 200: page(USER) },
    }),
    (request) => request.read(users.list, request.query),
  );

  app.get(
    '/users/:id',
    route('administer', 'Read a user', { params: idInPath, response: { 200: USER } }),
    (request) => request.read(users.get, request.params.id),
  );

  app.post(
    '/users',
    route('administer', 'Add a user', {
      body: object({ ...PROFILE, password }, { active: boolean }),
      response: { 201: USER },
    }),
    async (request, reply) => {
      reply.code(201);
      return request.write(createUser, await withPasswordHash(request.body));
    },
  );

  app.put(
    '/users/:id',
    route('administer', "Change the fields named. A new password or deactivation ends the user's sessions.", {
      params: idInPath,
      body: object({}, { ...PROFILE, password, active: boolean }),
      response: { 200: USER },
    }),
    async (request) => request.write(changeUser, request.params.id, await withPasswordHash(request.body)),
  );
}
