import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import { getAdapter, type AxiosAdapter } from 'axios';
import { afterEach, expect, test, vi } from 'vitest';

import { buildAthlete } from '../testing';
import { createApiClient } from './client';

let server: Server;

async function createClient(listener: RequestListener, adapter?: AxiosAdapter) {
  server = createServer(listener);
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  const onUnauthorized = vi.fn();
  const api = createApiClient({
    baseUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    adapter,
    getToken: () => 'token-1',
    onUnauthorized,
    onRequestFailed: vi.fn(),
  });
  return { api, onUnauthorized };
}

function respondWith(status: number, body: unknown): RequestListener {
  return (_, response) => response.writeHead(status).end(JSON.stringify(body));
}

afterEach(() => server.close());

test('sends the token as a bearer header', async () => {
  const { api } = await createClient((request, response) =>
    response.end(JSON.stringify(buildAthlete({ firstName: request.headers.authorization }))),
  );
  expect((await api.getAthlete('A100')).firstName).toBe('Bearer token-1');
});

test('rejects with the code of a problem response', async () => {
  const { api } = await createClient(respondWith(404, { status: 404, code: 'athlete_not_found', title: '' }));
  await expect(api.getAthlete('A1')).rejects.toMatchObject({ code: 'athlete_not_found', status: 404 });
});

test('reports the token that a 401 rejected', async () => {
  const { api, onUnauthorized } = await createClient(
    respondWith(401, { status: 401, code: 'unauthorized', title: '' }),
  );
  await expect(api.getProfile()).rejects.toThrow();
  expect(onUnauthorized).toHaveBeenCalledWith('token-1');
});

test('rejects a body that does not match the schema', async () => {
  const { api } = await createClient(respondWith(200, '<html>Sign in to this network</html>'));
  await expect(api.getProfile()).rejects.toMatchObject({ code: 'invalid_response' });
});

test('maps a 502 from a proxy to service_unavailable', async () => {
  const { api } = await createClient(respondWith(502, 'Bad Gateway'));
  await expect(api.getProfile()).rejects.toMatchObject({ code: 'service_unavailable' });
});

test('maps a dropped connection to a network error', async () => {
  const { api } = await createClient((request) => request.destroy());
  await expect(api.getProfile()).rejects.toMatchObject({ code: 'network', status: null });
});

test('maps an unanswered request to a timeout', async () => {
  const sendWithShortTimeout: AxiosAdapter = (config) => getAdapter('http')({ ...config, timeout: 20 });
  const { api } = await createClient(() => {}, sendWithShortTimeout);
  await expect(api.getProfile()).rejects.toMatchObject({ code: 'timeout', status: null });
});

test('cancelRequests rejects the requests in progress, but no later one', async () => {
  const { api } = await createClient(respondWith(200, buildAthlete()));
  const cancelledRequest = api.getAthlete('A100');

  api.cancelRequests();

  await expect(cancelledRequest).rejects.toMatchObject({ code: 'cancelled' });
  await expect(api.getAthlete('A100')).resolves.toMatchObject({ id: 'A100' });
});
