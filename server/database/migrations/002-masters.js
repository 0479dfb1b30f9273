import { primary, required, unique } from '../columns.js';

export async function up({ schema }, text) {
  const master = (table) =>
    schema
      .createTable(table)
      .addColumn('id', text, primary)
      .addColumn('code', text, required)
      .addColumn('codeKey', text, unique)
      .addColumn('active', 'integer', required)
      .addColumn('phrase', text, required);
  await master('items').addColumn('description', text, required).addColumn('unit', text, required).execute();
  await master('locations').addColumn('zone', text, required).execute();
  for (const table of ['items', 'locations', 'users']) {
    await schema.createIndex(`${table}_by_phrase`).on(table).column('phrase').execute();
  }

  await schema
    .createTable('phrase_tokens')
    .addColumn('phrase', text, required)
    .addColumn('token', text, required)
    .addColumn('previous', text, required)
    .addColumn('kind', text, required)
    .addPrimaryKeyConstraint('phrase_tokens_key', ['phrase', 'token'])
    .execute();
  await schema
    .createIndex('phrase_tokens_by_token')
    .on('phrase_tokens')
    .columns(['kind', 'token', 'previous', 'phrase'])
    .execute();
}
