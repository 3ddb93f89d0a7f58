import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { connect } from 'node:net';
import { promisify } from 'node:util';

import { createDatabaseIfMissing } from './postgres';

const DEFAULT_REDIS_PORT = 6379;
const REDIS_TIMEOUT_MS = 5000;

async function checkRedis(redisUrl: string): Promise<void> {
  const { protocol, hostname, port, pathname } = new URL(redisUrl);
  const socket = protocol === 'unix:' ? connect(pathname) : connect(Number(port || DEFAULT_REDIS_PORT), hostname);
  try {
    await once(socket, 'connect', { signal: AbortSignal.timeout(REDIS_TIMEOUT_MS) });
  } finally {
    socket.destroy();
  }
}

async function describeFailure(check: Promise<unknown>, description: string): Promise<string[]> {
  try {
    await check;
    return [];
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    return [`${description} (${message.split('\n')[0] || code})`];
  }
}

/** Creates the development database if it is missing. Returns each reason why the server cannot start. */
export async function prepareServer(environment: Record<string, string>): Promise<string[]> {
  const problems = await Promise.all([
    describeFailure(promisify(execFile)('go', ['version']), 'Go is not installed'),
    describeFailure(
      createDatabaseIfMissing(environment.DATABASE_URL),
      'PostgreSQL is not running or refuses DATABASE_URL',
    ),
    describeFailure(checkRedis(environment.REDIS_URL), 'Redis is not running at REDIS_URL'),
  ]);
  return problems.flat();
}
