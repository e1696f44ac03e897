import which from 'which';

/** With E2E_USE_DEV=1 the tests drive a running `npm run dev` instead of starting their own servers. */
export const usesDevServers = process.env.E2E_USE_DEV === '1';

export const API_PORT = usesDevServers ? 8080 : 18080;
export const PREVIEW_PORT = usesDevServers ? 8082 : 18082;
export const API_URL = `http://localhost:${API_PORT}`;
export const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;

export const E2E_DATABASE_NAME = 'saturday_five_e2e';

/** The address of one database on the PostgreSQL server of DATABASE_URL. */
export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(process.env.DATABASE_URL ?? 'postgres://localhost:5432');
  url.pathname = databaseName;
  return url.href;
}

export const DATABASE_URL = usesDevServers
  ? (process.env.DATABASE_URL ?? getDatabaseUrl('saturday_five_dev'))
  : getDatabaseUrl(E2E_DATABASE_NAME);

export function findChromium(): string {
  const path =
    process.env.CHROMIUM_PATH ??
    ['chromium', 'chromium-browser', 'google-chrome']
      .map((name) => which.sync(name, { nothrow: true }))
      .find(Boolean);
  if (!path) throw new Error('Chromium is not on PATH; install it or set CHROMIUM_PATH.');
  return path;
}
