import { userInfo } from 'node:os';

import pg from 'pg';

import { DATABASE_URL } from './environment';

// node-postgres reads only $USER for the default role, where the server's driver asks the system.
pg.defaults.user = userInfo().username;

export async function queryDatabase(sql: string, values: unknown[] = [], connectionString = DATABASE_URL) {
  const client = new pg.Client({ connectionString });
  await client.connect();
  try {
    return (await client.query(sql, values)).rows;
  } finally {
    await client.end();
  }
}
