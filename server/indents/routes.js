import { cancelMove, completeMove, releaseMove, startMove } from '../../rules/indentMoves.js';
import { route } from '../http/access.js';
import { id, idInPath, integer, nullable, object, page, pageQuery, string } from '../http/shapes.js';
import { assignIndent, createIndent, editIndent, moveIndent, pickLine, readIndent } from './actions.js';
import { listIndents } from './queries.js';
import { DRAFT, INDENT, INDENT_HEADER, LINE, PICK, indentStatus } from './shapes.js';

const MOVES = {
  release: [releaseMove, 'manageIndents', 'Make a draft ready to pick'],
  cancel: [cancelMove, 'manageIndents', 'Cancel a draft or ready indent'],
  start: [startMove, 'pick', 'Take a ready indent. Of several who try at once, one wins.'],
  complete: [completeMove, 'pick', 'Finish your indent, once every line is resolved'],
};

const onIndent = (who, summary, schema) =>
  route(who, summary, { params: idInPath, response: { 200: INDENT }, ...schema });

export async function indentRoutes(app) {
  app.get(
    '/indents',
    route('pick', 'Indents without their lines: open ones by priority and age, the rest latest first', {
      querystring: pageQuery({ status: indentStatus }),
      response: { 200: page(INDENT_HEADER) },
    }),
    (request, reply) => {
      reply.type('application/json');
      return request.read(listIndents, request.query);
    },
  );

  app.post(
    '/indents',
    route('manageIndents', 'Create a draft', { body: DRAFT, response: { 201: INDENT } }),
    (request, reply) => {
      reply.code(201);
      return request.write(createIndent, request.body);
    },
  );

  app.get('/indents/:id', onIndent('pick', 'One indent, its lines in walking order'), (request) =>
    request.read(readIndent, request.params.id),
  );

  app.put('/indents/:id', onIndent('manageIndents', 'Replace a draft', { body: DRAFT }), (request) =>
    request.write(editIndent, request.params.id, request.body),
  );

  for (const [name, [move, who, summary]] of Object.entries(MOVES)) {
    app.post(`/indents/:id/${name}`, onIndent(who, summary), (request) =>
      request.write(moveIndent, move, request.params.id),
    );
  }

  app.post(
    '/indents/:id/assign',
    onIndent('manageIndents', 'Suggest who picks an indent, or hand over one in picking', {
      body: object({ assigneeId: nullable(id) }),
    }),
    (request) => request.write(assignIndent, request.params.id, request.body.assigneeId),
  );

  app.put(
    '/indents/:id/lines/:lineId',
    route('pick', 'Record what was picked on a line of your indent', {
      params: object({ id: string, lineId: string }),
      body: PICK,
      response: { 200: object({ line: LINE, resolvedCount: integer }) },
    }),
    (request) => request.write(pickLine, request.params, request.body),
  );
}
