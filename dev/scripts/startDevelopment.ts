import { concurrently, type ConcurrentlyCommandInput } from 'concurrently';

import { prepareServer } from './development/prepareServer';
import { createServerEnvironment, MAILBOX_PORT, SMTP_PORT } from './development/serverEnvironment';

function createAppCommand(resultsSiteUrl: string): ConcurrentlyCommandInput {
  return {
    name: 'app',
    command: 'expo start dev',
    // Expo needs the terminal itself to show its QR code and to read its key commands.
    raw: true,
    env: {
      EXPO_PUBLIC_RESULTS_SITE_URL: process.env.EXPO_PUBLIC_RESULTS_SITE_URL ?? resultsSiteUrl,
      ...(process.argv.includes('--demo') && { EXPO_PUBLIC_LOAD_SAMPLE_EVENTS: '1' }),
    },
  };
}

async function createServerCommands(environment: Record<string, string>): Promise<ConcurrentlyCommandInput[]> {
  const problems = await prepareServer(environment);
  if (problems.length > 0) {
    console.warn(`Starting the app without the results server: ${problems.join('; ')}.`);
    return [];
  }
  console.log(`Results site: ${environment.PUBLIC_BASE_URL}\nMailbox: http://127.0.0.1:${MAILBOX_PORT}`);
  return [
    { name: 'server', command: 'go run ./cmd/server', cwd: 'server', env: environment },
    {
      name: 'mail',
      command: `maildev --silent --ip 127.0.0.1 --smtp ${SMTP_PORT} --web-ip 127.0.0.1 --web ${MAILBOX_PORT}`,
    },
  ];
}

async function startDevelopment(): Promise<void> {
  const environment = createServerEnvironment();
  const { commands, result } = concurrently(
    [createAppCommand(environment.PUBLIC_BASE_URL), ...(await createServerCommands(environment))],
    { prefix: 'name', prefixColors: ['auto'], successCondition: 'command-app' },
  );
  // Expo reads Ctrl+C as a key, so the other processes get no signal from the terminal.
  const [appCommand, ...serverCommands] = commands;
  appCommand.close.subscribe(() => serverCommands.forEach((command) => command.kill('SIGINT')));
  await result.catch(() => {
    process.exitCode = 1;
  });
}

void startDevelopment();
