import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { test as baseTest } from '@playwright/test';

import { findFreePorts, startProcess, type StopProcess } from './processes';
import { getLocalDatabaseUrl, replaceDatabaseName, runStatement } from '../../dev/scripts/development/postgres';

const SERVER_DIRECTORY = path.join(__dirname, '../../server');
const BUILD_TIMEOUT_MS = 600_000;

interface ReceivedEmail {
  subject: string;
  to: { address: string }[];
  text: string;
  html: string;
}

interface Mailbox {
  smtpUrl: string;
  /** Returns every message that this worker's server has sent, in earlier tests too. */
  listEmails(): Promise<ReceivedEmail[]>;
}

interface ResultsServer {
  url: string;
  /** Stops the server, runs `action`, and starts the server again with the same address and data. */
  runWhileStopped(action: () => Promise<void>): Promise<void>;
}

interface WorkerFixtures {
  serverDataDirectory: string;
  databaseUrl: string;
  redisUrl: string;
  mailbox: Mailbox;
  resultsServer: ResultsServer;
}

/** Gives each worker the real Go server with its own database, Redis and mailbox. It emails only `club.example`. */
export const test = baseTest.extend<object, WorkerFixtures>({
  serverDataDirectory: [
    async ({ browserName }, provide) => {
      const directory = await mkdtemp(path.join(tmpdir(), `fleetline-${browserName}-`));
      await provide(directory);
      await rm(directory, { recursive: true });
    },
    { scope: 'worker' },
  ],

  databaseUrl: [
    async ({ browserName }, provide) => {
      const maintenanceUrl = process.env.TEST_DATABASE_URL ?? getLocalDatabaseUrl('postgres');
      const databaseName = `fleetline_${browserName}_${randomBytes(8).toString('hex')}`;
      await runStatement(maintenanceUrl, `CREATE DATABASE ${databaseName}`);
      await provide(replaceDatabaseName(maintenanceUrl, databaseName));
      await runStatement(maintenanceUrl, `DROP DATABASE ${databaseName} WITH (FORCE)`);
    },
    { scope: 'worker' },
  ],

  redisUrl: [
    async ({ serverDataDirectory }, provide) => {
      const socketPath = path.join(serverDataDirectory, 'redis.sock');
      const stopRedis = await startProcess(
        ['redis-server', '--port', '0', '--unixsocket', socketPath, '--dir', serverDataDirectory, '--save', ''],
        /ready to accept connections/i,
      );
      await provide(`unix://${socketPath}`);
      await stopRedis();
    },
    { scope: 'worker' },
  ],

  mailbox: [
    async ({ serverDataDirectory }, provide) => {
      const { MailDev } = await import('maildev');
      const [smtp, web] = await findFreePorts(2);
      const mailDirectory = path.join(serverDataDirectory, 'mail');
      const maildev = new MailDev({ ip: '127.0.0.1', smtp, webIp: '127.0.0.1', web, mailDirectory, silent: true });
      await maildev.start();
      await provide({
        smtpUrl: `smtp://127.0.0.1:${smtp}`,
        listEmails: async () => (await fetch(`http://127.0.0.1:${web}/api/email`)).json(),
      });
      await maildev.stop();
    },
    { scope: 'worker' },
  ],

  resultsServer: [
    async ({ serverDataDirectory, databaseUrl, redisUrl, mailbox }, provide) => {
      const executablePath = path.join(serverDataDirectory, 'server');
      await promisify(execFile)('go', ['build', '-o', executablePath, './cmd/server'], { cwd: SERVER_DIRECTORY });
      const [port] = await findFreePorts(1);
      const url = `http://127.0.0.1:${port}`;
      const startServer = (): Promise<StopProcess> =>
        startProcess([executablePath], /server started/, {
          DATABASE_URL: databaseUrl,
          REDIS_URL: redisUrl,
          LISTEN_ADDRESS: `127.0.0.1:${port}`,
          PUBLIC_BASE_URL: url,
          RESULTS_DIRECTORY: path.join(serverDataDirectory, 'results'),
          SMTP_URL: mailbox.smtpUrl,
          EMAIL_FROM: 'Fleetline <results@club.example>',
          EMAIL_ALLOWED_RECIPIENTS: 'club.example',
        });

      let stopServer = await startServer();
      await provide({
        url,
        async runWhileStopped(action) {
          await stopServer();
          try {
            await action();
          } finally {
            stopServer = await startServer();
          }
        },
      });
      await stopServer();
    },
    { scope: 'worker', timeout: BUILD_TIMEOUT_MS },
  ],
});
