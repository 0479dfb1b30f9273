import { sql } from 'kysely';
import { mayReferTo, primary, refersTo, required, unique } from '../columns.js';

export const INDEXES = {
  indents_listed: ['indents', 'status', 'listKey', 'id'],
  indents_listed_by_assignee: ['indents', 'assigneeId', 'status', 'listKey', 'id'],
  indents_by_picked_time: ['indents', 'status', 'pickedAt', 'assigneeId'],
  lines_by_indent: ['lines', 'indentId', 'position'],
  lines_by_item: ['lines', 'status', 'itemPhrase', 'assigneeId', 'locationPhrase'],
  lines_by_location: ['lines', 'status', 'locationPhrase', 'assigneeId', 'itemPhrase'],
  number_tokens_by_token: ['number_tokens', 'status', 'token'],
  number_tokens_by_assignee: ['number_tokens', 'assigneeId', 'status', 'token'],
};

export async function up({ schema }, text) {
  await schema
    .createTable('indents')
    .addColumn('id', text, primary)
    .addColumn('number', text, required)
    .addColumn('codeKey', text, unique)
    .addColumn('destination', text, required)
    .addColumn('priority', text, required)
    .addColumn('status', text, required)
    .addColumn('assigneeId', text, mayReferTo('users.id'))
    .addColumn('checklistTemplateId', text)
    .addColumn('lineCount', 'integer', required)
    .addColumn('resolvedCount', 'integer', (column) => required(column).defaultTo(0))
    .addColumn('createdBy', text, refersTo('users.id'))
    .addColumn('createdAt', text, required)
    .addColumn('releasedAt', text)
    .addColumn('pickedAt', text)
    .addColumn('listKey', text, required)
    .addCheckConstraint('indents_status', sql`status in ('draft', 'ready', 'picking', 'picked', 'cancelled')`)
    .execute();

  // These repeat their indent's status and assignee, so that a search reads only what its user may see.
  const partOfIndent = (table) =>
    schema
      .createTable(table)
      .addColumn('indentId', text, refersTo('indents.id'))
      .addColumn('status', text, required)
      .addColumn('assigneeId', text);

  await partOfIndent('lines')
    .addColumn('id', text, primary)
    .addColumn('position', 'integer', required)
    .addColumn('itemId', text, refersTo('items.id'))
    .addColumn('itemCode', text, required)
    .addColumn('itemDescription', text, required)
    .addColumn('itemPhrase', text, required)
    .addColumn('locationCode', text, required)
    .addColumn('locationPhrase', text, required)
    .addColumn('requestedQty', 'integer', required)
    .addColumn('pickedQty', 'integer')
    .addColumn('short', 'integer', required)
    .addColumn('shortReason', text)
    .addColumn('updatedAt', text, required)
    .addCheckConstraint('lines_quantity', sql`"pickedQty" between 0 and "requestedQty"`)
    .execute();

  await partOfIndent('number_tokens')
    .addColumn('token', text, required)
    .addColumn('previous', text, required)
    .addPrimaryKeyConstraint('number_tokens_key', ['indentId', 'token'])
    .execute();

  for (const [name, [table, ...columns]] of Object.entries(INDEXES)) {
    await schema.createIndex(name).on(table).columns(columns).execute();
  }
}
