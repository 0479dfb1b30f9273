import { sql } from 'kysely';
import { primary, refersTo, required, unique } from '../columns.js';

export async function up({ schema }, text) {
  await schema.createTable('epoch').addColumn('id', text, primary).execute();

  await schema
    .createTable('users')
    .addColumn('id', text, primary)
    .addColumn('username', text, required)
    .addColumn('codeKey', text, unique)
    .addColumn('displayName', text, required)
    .addColumn('role', text, required)
    .addColumn('active', 'integer', required)
    .addColumn('createdAt', text, required)
    .addColumn('phrase', text, required)
    .addColumn('passwordHash', text, required)
    .addCheckConstraint('users_role', sql`role in ('picker', 'supervisor', 'admin')`)
    .execute();

  await schema
    .createTable('sessions')
    .addColumn('tokenHash', text, primary)
    .addColumn('userId', text, refersTo('users.id'))
    .addColumn('expiresAt', text, required)
    .execute();
  await schema.createIndex('sessions_by_user').on('sessions').column('userId').execute();
}
