import { QUESTION_TYPES } from '../../rules/answers.js';
import { LIMITS } from '../../rules/limits.js';
import { Refusal } from '../../rules/refusals.js';
import { may } from '../../rules/roles.js';
import { QUESTION_ID } from '../../rules/templates.js';
import { route } from '../http/access.js';
import {
  boolean,
  id,
  idInPath,
  listOf,
  nullable,
  object,
  oneOf,
  page,
  pageQuery,
  serial,
  string,
  text,
  uuid,
} from '../http/shapes.js';
import { changeTemplate, createTemplateOnce } from './actions.js';
import { findVersion, listTemplates } from './queries.js';

const bound = nullable({ type: 'number' });
const QUESTION = object(
  { id: { type: 'string', pattern: QUESTION_ID.source }, text, type: oneOf(QUESTION_TYPES) },
  { required: boolean, options: listOf(text, LIMITS.options), min: bound, max: bound },
);
const CONTENT = { name: text, questions: listOf(QUESTION, LIMITS.questions) };
const TEMPLATE = object({ id, active: boolean, version: serial, ...CONTENT });

export async function templateRoutes(app) {
  app.get(
    '/templates',
    route('readTemplates', 'The newest version of each template, by name', {
      querystring: pageQuery({ all: { ...boolean, description: 'Gives a supervisor inactive ones too' } }),
      response: { 200: page(TEMPLATE) },
    }),
    (request) => {
      const { user, query } = request;
      const seesAll = may(user, 'administer') || (query.all && may(user, 'watchTeam'));
      return request.read(listTemplates, { ...query, activeOnly: !seesAll });
    },
  );

  app.get(
    '/templates/:id/versions/:version',
    route('readTemplates', 'One version, which never changes', {
      params: object({ id: string, version: serial }),
      response: { 200: object({ id, version: serial, ...CONTENT }) },
    }),
    async (request) => {
      const version = await request.read(findVersion, request.params);
      if (!version) throw new Refusal('not_found');
      return version;
    },
  );

  app.post(
    '/templates',
    route(
      'administer',
      'Add a template, as version 1. A `clientId` becomes its id, and makes a repeat safe.',
      {
        body: object(CONTENT, { active: boolean, clientId: uuid }),
        response: { 200: TEMPLATE, 201: TEMPLATE },
      },
    ),
    async (request, reply) => {
      const { template, created } = await request.write(createTemplateOnce, request.body);
      reply.code(created ? 201 : 200);
      return template;
    },
  );

  app.put(
    '/templates/:id',
    route('administer', 'Make the next version from `name`, `questions` and `version`, or set `active`', {
      params: idInPath,
      body: {
        ...object({}, { ...CONTENT, version: serial, active: boolean }),
        dependencies: { name: ['questions', 'version'], questions: ['name', 'version'] },
      },
      response: { 200: TEMPLATE },
    }),
    (request) => request.write(changeTemplate, request.params.id, request.body),
  );
}
