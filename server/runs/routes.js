import { Refusal } from '../../rules/refusals.js';
import { may, mayReadRun } from '../../rules/roles.js';
import { discardMove, reviewMove, saveMove, submitMove } from '../../rules/runMoves.js';
import { route } from '../http/access.js';
import { id, idInPath, noContent, nullable, object, page, pageQuery, serial, uuid } from '../http/shapes.js';
import { siteDay } from '../siteDays.js';
import { createRun, moveRun, readRun } from './actions.js';
import { listRuns } from './queries.js';
import { RUN, answers, runStatus, siteDate } from './shapes.js';

const revision = serial;
const epoch = id;
const indentId = nullable(id);

const onRun = (summary, schema) =>
  route('fillChecklists', summary, { params: idInPath, response: { 200: RUN }, ...schema });

const moving = (move) => (request) => request.write(moveRun, move, request.params.id, request.body);

export async function runRoutes(app, { timeZone }) {
  app.get(
    '/runs',
    route('fillChecklists', 'Runs, latest change first. `from` and `to` are site dates of submission.', {
      querystring: pageQuery({
        status: runStatus,
        templateId: id,
        userId: id,
        indentId: id,
        from: siteDate,
        to: siteDate,
      }),
      response: { 200: page(RUN) },
    }),
    async (request) => {
      const { user } = request;
      const { from, to, userId = may(user, 'watchTeam') ? undefined : user.id, ...rest } = request.query;
      if (!mayReadRun(user, { userId })) throw new Refusal('not_allowed');
      const since = from && siteDay(from, timeZone).start;
      const before = to && siteDay(to, timeZone).end;
      return request.read(listRuns, { ...rest, userId, since, before });
    },
  );

  app.post(
    '/runs',
    route('fillChecklists', 'Create a draft under an id that the device made. A repeat changes nothing.', {
      body: object({ id: uuid, templateId: id, templateVersion: serial }, { indentId, answers }),
      response: { 200: RUN, 201: RUN },
    }),
    async (request, reply) => {
      const { run, created } = await request.write(createRun, request.body);
      reply.code(created ? 201 : 200);
      return run;
    },
  );

  app.get('/runs/:id', onRun('One run'), (request) => request.read(readRun, request.params.id));

  app.put(
    '/runs/:id',
    onRun("Replace a draft's answers, which clears its review", {
      body: object({ answers, revision }, { indentId, epoch }),
    }),
    moving(saveMove),
  );

  app.post(
    '/runs/:id/review',
    onRun('Record that this revision was reviewed', { body: object({ revision }, { epoch }) }),
    moving(reviewMove),
  );

  app.post(
    '/runs/:id/submit',
    onRun('Submit a complete, reviewed draft', { body: object({}, { revision, epoch }) }),
    moving(submitMove),
  );

  app.delete(
    '/runs/:id',
    onRun('Discard a draft for good', {
      querystring: object({}, { revision, epoch }),
      response: { 204: noContent },
    }),
    async (request, reply) => {
      await request.write(moveRun, discardMove, request.params.id, request.query);
      return reply.code(204).send();
    },
  );
}
