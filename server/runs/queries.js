import { sql } from 'kysely';
import { compareText } from '../../rules/codes.js';
import { onePage, pageOf, readCursor } from '../database/paging.js';
import { insertInto, prepared, unindexed, updateById, whereEqual } from '../database/prepared.js';

export const LISTED_STATUSES = ['draft', 'submitted'];

const withNames = (runs) =>
  runs
    .leftJoin('template_versions as version', (join) =>
      join
        .onRef('version.templateId', '=', 'runs.templateId')
        .onRef('version.version', '=', 'runs.templateVersion'),
    )
    .leftJoin('users', 'users.id', 'runs.userId')
    .leftJoin('indents', 'indents.id', 'runs.indentId')
    .selectAll('runs')
    .select([
      'version.name as templateName',
      'version.questionCount',
      'users.displayName as userDisplayName',
      'indents.number as indentNumber',
    ]);

const toRun = (row, epoch) => ({ ...row, answers: JSON.parse(row.answers), epoch });
const toRow = (fields) => ({ ...fields, answers: fields.answers && JSON.stringify(fields.answers) });

const insertRow = insertInto('runs');
const updateRow = updateById('runs');
export const insertRun = (db, run) => insertRow(db, toRow(run));
export const updateRun = (db, id, change) => updateRow(db, toRow({ id, ...change }));

const selectRun = prepared((db, { id }) =>
  withNames(db.selectFrom('runs')).select('version.contentId').where('runs.id', '=', id),
);

/** Gives `{run, contentId}`, the latter naming its version's questions, or `{}`. */
export async function findRun({ db, epoch }, id) {
  const [found] = await selectRun(db, { id });
  if (!found) return {};
  const { contentId, ...row } = found;
  return { run: toRun(row, epoch), contentId };
}

/** An indent has few runs. Gathering them first keeps the planner from walking a larger index for its order. */
const runsOfIndent = (db, indentId) =>
  db
    .with(
      (table) => table('linked').materialized(),
      (query) => query.selectFrom('runs').selectAll().where('indentId', '=', indentId),
    )
    .selectFrom('linked as runs');

const selectPage = prepared(
  (db, { userId, templateId, indentId, since, before, ...cursor }, { status, limit }) => {
    // Submitting is a run's last change. The status is a literal, as the partial indexes need.
    const key = status === 'submitted' ? 'runs.submittedAt' : 'runs.updatedAt';
    const source = indentId ? runsOfIndent(db, indentId) : db.selectFrom('runs');
    const template = userId ? unindexed('runs.templateId') : 'runs.templateId';
    const found = whereEqual(withNames(source), { 'runs.status': sql.lit(status), 'runs.userId': userId })
      .$if(Boolean(templateId), (query) => query.where(template, '=', templateId))
      .$if(Boolean(since), (query) => query.where(key, '>=', since))
      .$if(Boolean(before), (query) => query.where(key, '<', before));
    return onePage(found, cursor, { key, id: 'runs.id', limit, direction: 'desc' });
  },
);

const latestFirst = (left, right) =>
  compareText(right.updatedAt, left.updatedAt) || compareText(right.id, left.id);

/** `since` and `before` are instants of submission, so either one leaves drafts out. */
export async function listRuns({ db, epoch }, { status, limit, cursor, ...filters }) {
  const values = { ...filters, ...readCursor(cursor) };
  const statuses = (status ? [status] : LISTED_STATUSES).filter(
    (listed) => listed === 'submitted' || !(filters.since || filters.before),
  );
  // With both bounds the planner may start from `before` and skip every earlier page.
  if (values.afterKey < values.before) values.before = undefined;

  const rows = [];
  for (const listed of statuses) rows.push(...(await selectPage(db, values, { status: listed, limit })));
  return pageOf(rows.sort(latestFirst), {
    limit,
    keyOf: (row) => row.updatedAt,
    toRecord: (row) => toRun(row, epoch),
  });
}
