import { sql } from 'kysely';
import { mayReferTo, primary, refersTo, required, unique } from '../columns.js';

// Each costs a submit one more page written. One person's runs are few enough to sift for a template.
const SUBMITTED_INDEXES = {
  runs_submitted: ['submittedAt', 'id'],
  runs_submitted_by_template: ['templateId', 'submittedAt', 'id'],
  runs_submitted_by_user: ['userId', 'submittedAt', 'id', 'templateId'],
};

export async function up({ schema }, text) {
  await schema
    .createTable('templates')
    .addColumn('id', text, primary)
    .addColumn('version', 'integer', required)
    .addColumn('active', 'integer', required)
    .addColumn('nameKey', text, required)
    .execute();

  await schema
    .createTable('template_versions')
    .addColumn('templateId', text, refersTo('templates.id'))
    .addColumn('version', 'integer', required)
    .addColumn('contentId', text, unique)
    .addColumn('name', text, required)
    .addColumn('questionCount', 'integer', required)
    .addColumn('createdAt', text, required)
    .addColumn('questions', text, required)
    .addPrimaryKeyConstraint('template_versions_key', ['templateId', 'version'])
    .execute();

  await schema
    .createTable('runs')
    .addColumn('id', text, primary)
    .addColumn('templateId', text, required)
    .addColumn('templateVersion', 'integer', required)
    .addColumn('indentId', text, mayReferTo('indents.id'))
    .addColumn('userId', text, refersTo('users.id'))
    .addColumn('status', text, required)
    .addColumn('revision', 'integer', required)
    .addColumn('reviewedAt', text)
    .addColumn('submittedAt', text)
    .addColumn('updatedAt', text, required)
    .addColumn('answers', text, required)
    .addForeignKeyConstraint('runs_version', ['templateId', 'templateVersion'], 'template_versions', [
      'templateId',
      'version',
    ])
    .addCheckConstraint('runs_status', sql`status in ('draft', 'submitted', 'discarded')`)
    .addCheckConstraint('runs_reviewed', sql`status <> 'submitted' or "reviewedAt" is not null`)
    .execute();

  // No index holds `updatedAt`, so that saving a draft rewrites its row and nothing else.
  const index = (name, columns) => schema.createIndex(name).on('runs').columns(columns);
  await index('runs_drafts', ['userId']).where(sql.ref('status'), '=', 'draft').execute();
  await index('runs_by_indent', ['indentId']).where('indentId', 'is not', null).execute();
  for (const [name, columns] of Object.entries(SUBMITTED_INDEXES)) {
    await index(name, columns).where(sql.ref('status'), '=', 'submitted').execute();
  }
}
