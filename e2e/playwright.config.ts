import { defineConfig, type PlaywrightTestConfig } from '@playwright/test';

import {
  API_PORT,
  API_URL,
  DATABASE_URL,
  findChromium,
  PREVIEW_PORT,
  PREVIEW_URL,
  usesDevServers,
} from './support/environment';

const STARTUP_TIMEOUT_MS = 15 * 60_000;

const servers: PlaywrightTestConfig['webServer'] = [
  {
    name: 'server',
    command: 'tsx support/drop-database.ts && go run -C ../server ./dev',
    env: { DATABASE_URL, HTTP_ADDR: `localhost:${API_PORT}` },
    url: `${API_URL}/healthz`,
    stderr: 'ignore',
    timeout: STARTUP_TIMEOUT_MS,
  },
  {
    name: 'preview',
    // --clear: Metro's cache would keep the API address of an earlier build.
    command: `expo export --platform web --clear && serve dist --single --no-clipboard --listen tcp://localhost:${PREVIEW_PORT}`,
    cwd: '../apps/mobile/dev',
    env: { EXPO_PUBLIC_API_URL: API_URL, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', NO_UPDATE_CHECK: '1' },
    url: PREVIEW_URL,
    timeout: STARTUP_TIMEOUT_MS,
  },
];

export default defineConfig({
  projects: [
    { name: 'flows', testDir: 'flows' },
    { name: 'screens', testDir: 'screens' },
  ],
  webServer: usesDevServers ? [] : servers,
  // The tests share one stand-in provider, and some of them change it.
  workers: 1,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  forbidOnly: !!process.env.CI,
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 30_000,
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-gpu',
        '--font-render-hinting=none',
        '--disable-quic',
        '--disable-background-networking',
        '--disable-component-update',
      ],
    },
  },
});
