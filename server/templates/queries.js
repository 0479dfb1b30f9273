import { randomUUID } from 'node:crypto';
import { onePage, pageOf, readCursor } from '../database/paging.js';
import { insertInto, prepared, updateById, whereEqual } from '../database/prepared.js';

const KEPT_VERSIONS = 200;

export const insertTemplate = insertInto('templates');
export const updateTemplate = updateById('templates');

const insertVersionRow = insertInto('template_versions');

export const insertVersion = ({ db, now }, { id, version, name, questions }) =>
  insertVersionRow(db, {
    templateId: id,
    version,
    contentId: randomUUID(),
    name,
    questionCount: questions.length,
    createdAt: now,
    questions: JSON.stringify(questions),
  });

const selectVersions = prepared((db, values) =>
  whereEqual(db.selectFrom('template_versions').selectAll(), values),
);

export async function findVersion({ db }, { id, version }) {
  const [row] = await selectVersions(db, { templateId: id, version });
  return row && { id, version, name: row.name, questions: JSON.parse(row.questions) };
}

// Keyed by `contentId`, which is never reused; a version's number is, if its transaction fails to commit.
const questionsByContent = new Map();

/** A version never changes, so its questions are read once. */
export async function questionsOf(db, contentId) {
  if (questionsByContent.has(contentId)) return questionsByContent.get(contentId);
  const [row] = await selectVersions(db, { contentId });
  const questions = JSON.parse(row.questions);
  if (questionsByContent.size >= KEPT_VERSIONS) questionsByContent.clear();
  questionsByContent.set(contentId, questions);
  return questions;
}

const newestVersions = (db) =>
  db
    .selectFrom('templates')
    .innerJoin('template_versions as newest', (join) =>
      join.onRef('newest.templateId', '=', 'templates.id').onRef('newest.version', '=', 'templates.version'),
    )
    .select(['id', 'name', 'active', 'templates.version', 'questions', 'nameKey']);

const toTemplate = ({ id, name, active, version, questions }) => ({
  id,
  name,
  active: active === 1,
  version,
  questions: JSON.parse(questions),
});

export async function findTemplate({ db }, id) {
  const row = await newestVersions(db).where('id', '=', id).executeTakeFirst();
  return row && toTemplate(row);
}

export async function listTemplates({ db }, { activeOnly, limit, cursor }) {
  const found = whereEqual(newestVersions(db), { active: activeOnly ? 1 : undefined });
  const rows = await onePage(found, readCursor(cursor), { key: 'nameKey', id: 'id', limit }).execute();
  return pageOf(rows, { limit, keyOf: (row) => row.nameKey, toRecord: toTemplate });
}
