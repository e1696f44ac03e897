import { createFakeLiveSocket } from '@test/fakes/live-socket';

import { computeRetryDelayMs, keepConnected } from './live-connection';

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(0);
});
afterEach(() => jest.restoreAllMocks());

function startConnection() {
  const socket = createFakeLiveSocket();
  const listeners = { onCatchUp: jest.fn(), onMessage: jest.fn(), onUnauthorized: jest.fn() };
  const disconnect = keepConnected(socket, 'token', listeners);

  function measureRetryDelayMs(): number {
    const closedAt = Date.now();
    socket.close(1006);
    jest.advanceTimersToNextTimer();
    return Date.now() - closedAt;
  }
  return { socket, disconnect, measureRetryDelayMs, ...listeners };
}

test('the retry delay doubles after each failure, up to a limit', () => {
  const { measureRetryDelayMs } = startConnection();

  const delays = Array.from({ length: 7 }, measureRetryDelayMs);

  expect(delays).toEqual([1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
});

test.each([0, 3, 10, 5000])('jitter can double the delay after %i failures, within a minute', (count) => {
  expect(computeRetryDelayMs(count, 1)).toBe(2 * computeRetryDelayMs(count, 0));
  expect(computeRetryDelayMs(count, 1)).toBeLessThanOrEqual(60_000);
});

test.each([
  { openDurationMs: 100, expectedDelayMs: 4000 },
  { openDurationMs: 30_000, expectedDelayMs: 1000 },
])('a socket that stayed open $openDurationMs ms is retried after $expectedDelayMs ms', (example) => {
  const { socket, measureRetryDelayMs } = startConnection();
  measureRetryDelayMs();
  measureRetryDelayMs();

  socket.accept();
  jest.advanceTimersByTime(example.openDurationMs);

  expect(measureRetryDelayMs()).toBe(example.expectedDelayMs);
});

test('each open catches up', () => {
  const { socket, measureRetryDelayMs, onCatchUp } = startConnection();

  socket.accept();
  measureRetryDelayMs();
  socket.accept();

  expect(onCatchUp).toHaveBeenCalledTimes(2);
});

test('failed handshakes catch up once', () => {
  const { measureRetryDelayMs, onCatchUp } = startConnection();

  measureRetryDelayMs();
  measureRetryDelayMs();

  expect(onCatchUp).toHaveBeenCalledTimes(1);
});

test('frames that are not live messages are ignored', () => {
  const { socket, onMessage } = startConnection();

  ['<html>', 'null', { topic: 'weather' }, { topic: 'athlete', athleteId: 7 }].forEach(socket.send);
  socket.send({ topic: 'follows' });

  expect(onMessage.mock.calls).toEqual([[{ topic: 'follows' }]]);
});

test('close code 4401 is not retried', () => {
  const { socket, onUnauthorized } = startConnection();

  socket.close(4401);
  jest.runAllTimers();

  expect(onUnauthorized).toHaveBeenCalledTimes(1);
  expect(socket.hasConnection()).toBe(false);
});

test('disconnecting cancels a pending retry', () => {
  const { socket, disconnect } = startConnection();
  socket.close(1012);

  disconnect();
  jest.runAllTimers();

  expect(socket.hasConnection()).toBe(false);
});
