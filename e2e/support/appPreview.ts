import path from 'node:path';

import { expect } from '@playwright/test';

import { Officer } from './Officer';
import { findFreePorts, startProcess } from './processes';
import { test as serverTest } from './resultsServer';

const ROOT_DIRECTORY = path.join(__dirname, '../..');

/** react-native-web logs this for Paper's animations, whose native driver exists only on a phone. */
const BROWSER_ONLY_MESSAGES = /`useNativeDriver` is not supported/;
/** Chromium's own reports of a request that a test makes fail, and of Playwright's script in the sandboxed preview. */
const TEST_CAUSED_MESSAGES = /^Failed to load resource|^Blocked script execution in 'about:srcdoc'/;

/** Serves the export of the dev entry (`npm run export:preview`). A test fails if the app logs a warning or an error. */
export const test = serverTest.extend<{ officer: Officer }, { appUrl: string }>({
  appUrl: [
    async ({ browserName: _browserName }, provide) => {
      const [port] = await findFreePorts(1);
      const expoPath = path.join(ROOT_DIRECTORY, 'node_modules/.bin/expo');
      const stopServing = await startProcess(
        [expoPath, 'serve', path.join(ROOT_DIRECTORY, 'dev/dist'), '--port', String(port)],
        /Server running/,
      );
      await provide(`http://localhost:${port}`);
      await stopServing();
    },
    { scope: 'worker' },
  ],

  async officer({ page, appUrl }, provide) {
    const messages: string[] = [];
    page.on('pageerror', (error) => messages.push(error.message));
    page.on('console', (message) => {
      if (['warning', 'error'].includes(message.type())) messages.push(message.text());
    });
    await provide(new Officer(page, appUrl));
    expect(messages.filter((text) => !BROWSER_ONLY_MESSAGES.test(text) && !TEST_CAUSED_MESSAGES.test(text))).toEqual(
      [],
    );
  },
});
