import { may } from '../../rules/roles.js';
import { route } from '../http/access.js';
import { boolean, code, id, idInPath, object, page, pageQuery, text } from '../http/shapes.js';
import { items, locations } from './actions.js';

const MASTERS = [
  {
    name: 'items',
    master: items,
    required: { code, description: text },
    optional: { unit: text, active: boolean },
  },
  { name: 'locations', master: locations, required: { code, zone: text }, optional: { active: boolean } },
];

export async function masterRoutes(app) {
  for (const { name, master, required, optional } of MASTERS) {
    const record = object({ id, ...required, ...optional });

    app.get(
      `/${name}`,
      route('readMasters', `List or search ${name}. Only an administrator gets inactive ones.`, {
        querystring: pageQuery({ q: text }),
        response: { 200: page(record) },
      }),
      (request) =>
        request.read(master.list, { ...request.query, activeOnly: !may(request.user, 'administer') }),
    );

    app.get(
      `/${name}/:id`,
      route('administer', `Read one of the ${name}`, { params: idInPath, response: { 200: record } }),
      (request) => request.read(master.get, request.params.id),
    );

    app.post(
      `/${name}`,
      route('administer', `Add to the ${name}`, {
        body: object(required, optional),
        response: { 201: record },
      }),
      (request, reply) => {
        reply.code(201);
        return request.write(master.create, request.body);
      },
    );

    app.put(
      `/${name}/:id`,
      route('administer', 'Change the fields named', {
        params: idInPath,
        body: object({}, { ...required, ...optional }),
        response: { 200: record },
      }),
      (request) => request.write(master.change, request.params.id, request.body),
    );
  }
}
