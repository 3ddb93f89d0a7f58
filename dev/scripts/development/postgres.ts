import { userInfo } from 'node:os';

import { Client, DatabaseError, escapeIdentifier } from 'pg';

const CONNECTION_TIMEOUT_MS = 5000;
const UNKNOWN_DATABASE_ERROR_CODE = '3D000';

/** Returns the URL of a database on the local PostgreSQL, for the operating system's user. */
export function getLocalDatabaseUrl(databaseName: string): string {
  return `postgres://${encodeURIComponent(userInfo().username)}@127.0.0.1:5432/${databaseName}`;
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

export async function runStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await runStatement(databaseUrl, 'SELECT 1');
  } catch (error) {
    if (!(error instanceof DatabaseError && error.code === UNKNOWN_DATABASE_ERROR_CODE)) throw error;
    const databaseName = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
    await runStatement(
      replaceDatabaseName(databaseUrl, 'postgres'),
      `CREATE DATABASE ${escapeIdentifier(databaseName)}`,
    );
  }
}
