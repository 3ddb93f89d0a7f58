import { defineConfig } from '@playwright/test';

import { findChromium } from './e2e/support/findChromium';

const PHONE = { viewport: { width: 390, height: 844 }, hasTouch: true, isMobile: true };

export default defineConfig({
  timeout: 120_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  reporter: 'list',
  use: {
    actionTimeout: 15_000,
    launchOptions: { executablePath: findChromium(), args: ['--disable-background-networking'] },
  },
  projects: [
    { name: 'app', testDir: 'e2e/app', use: PHONE },
    { name: 'public-pages', testDir: 'e2e/publicPages' },
    { name: 'screenshots', testDir: 'e2e/screenshots', use: { ...PHONE, deviceScaleFactor: 2 } },
    { name: 'benchmarks', testDir: 'benchmarks/screens', use: PHONE },
  ],
});
