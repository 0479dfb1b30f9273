import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';

export const ON_POSTGRES = Boolean(process.env.TEST_DATABASE_URL);

export async function onCluster(statement, values) {
  const client = new pg.Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  try {
    await client.query(statement, values);
  } finally {
    await client.end();
  }
}

/** An empty folder and, on PostgreSQL, an empty database. `env` holds the settings that name them. */
export async function scratchStorage({ postgres = ON_POSTGRES } = {}) {
  const folder = mkdtempSync(join(tmpdir(), 'warehouse-'));
  const name = `warehouse_${randomUUID().replaceAll('-', '')}`;
  const env = { DATA_DIR: folder };
  if (postgres) {
    await onCluster(`create database ${name}`);
    env.DATABASE_URL = Object.assign(new URL(process.env.TEST_DATABASE_URL), { pathname: name }).href;
  }

  async function remove() {
    rmSync(folder, { recursive: true, force: true });
    if (postgres) await onCluster(`drop database if exists ${name} with (force)`);
  }
  return { folder, name, env, remove };
}
