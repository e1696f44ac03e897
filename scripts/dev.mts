// Starts the dev server, Expo for a phone and the browser preview. When one stops, all stop.
import { spawn, spawnSync, type ChildProcess, type StdioOptions } from 'node:child_process';
import { createRequire } from 'node:module';
import { setTimeout as delay } from 'node:timers/promises';

const requireModule = createRequire(import.meta.url);
// The package has only a CommonJS entry.
const { lanNetwork }: typeof import('lan-network') = requireModule('lan-network');

const API_PORT = process.env.HTTP_ADDR?.split(':').at(-1) ?? '8080';
const PHONE_PORT = '8081';
const PREVIEW_PORT = '8082';
const SERVER_BINARY = 'server/bin/dev';
const EXPO_CLI = requireModule.resolve('expo/bin/cli');

const children: ChildProcess[] = [];
let isStopping = false;

function stopAll(exitCode: number) {
  if (isStopping) return;
  isStopping = true;
  process.exitCode = exitCode;
  for (const child of children) child.kill();
}

function startProcess(command: string, args: string[], stdio: StdioOptions, env: NodeJS.ProcessEnv) {
  const child = spawn(command, args, { stdio, env: { ...env, ...process.env } });
  child.on('exit', (exitCode) => stopAll(exitCode ?? 1));
  children.push(child);
}

function startExpo(args: string[], host: string, stdio: StdioOptions) {
  startProcess(process.execPath, [EXPO_CLI, 'start', ...args], stdio, {
    EXPO_PUBLIC_API_URL: `http://${host}:${API_PORT}`,
    REACT_NATIVE_PACKAGER_HOSTNAME: host,
    // The project uses none of Expo's hosted services.
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    BROWSER: 'none',
  });
}

async function waitForServer() {
  while (!isStopping) {
    const response = await fetch(`http://localhost:${API_PORT}/healthz`).catch(() => null);
    if (response?.ok) return;
    await delay(200);
  }
}

const build = spawnSync('go', ['build', '-C', 'server', '-o', 'bin/', './dev'], { stdio: 'inherit' });
if (build.error) console.error('Go was not found on PATH; install Go 1.26 or later.');
if (build.status !== 0) process.exit(1);

for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => stopAll(0));
startProcess(SERVER_BINARY, [], ['ignore', 'inherit', 'inherit'], {});
await waitForServer();
const lanHost =
  process.env.REACT_NATIVE_PACKAGER_HOSTNAME ?? (await lanNetwork({ noProbe: true, noDhcp: true })).address;

if (!isStopping) {
  console.log(
    `Server:  http://${lanHost}:${API_PORT}\nPreview: http://localhost:${PREVIEW_PORT}  (link A500)`,
  );
  // Only the phone's Expo gets the terminal, for its QR code and keys.
  startExpo(['apps/mobile/dev', '--web', '--port', PREVIEW_PORT], 'localhost', [
    'ignore',
    'ignore',
    'inherit',
  ]);
  startExpo(['apps/mobile', '--port', PHONE_PORT], lanHost, 'inherit');
}
