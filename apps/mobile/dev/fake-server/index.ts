import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import { accountRoutes } from './account-routes';
import { athleteRoutes } from './athlete-routes';
import { eventRoutes } from './event-routes';
import { followRoutes } from './follow-routes';
import { createSampleState } from './sample-data';
import { FakeProblem, type FakeRoutes } from './state';

export { FAKE_CODE, linkAthlete } from './account-routes';
export { getSaturday } from './sample-data';
export { FakeProblem } from './state';

export type FakeServer = ReturnType<typeof createFakeServer>;

/** Rejects as axios's own adapters do when `response` takes longer than the request's timeout. */
function applyTimeout(response: unknown, config: InternalAxiosRequestConfig): Promise<unknown> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(reject, config.timeout, new AxiosError('Timeout', AxiosError.ETIMEDOUT, config));
    Promise.resolve(response)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

/** An in-memory server behind an axios adapter, for screen tests and for the preview without Go. */
export function createFakeServer() {
  const server = {
    state: createSampleState(),
    /** A test replaces an entry to inject a failure or a delay. */
    routes: { ...accountRoutes, ...athleteRoutes, ...eventRoutes, ...followRoutes } as FakeRoutes,
    /** Each request that arrived, as "GET /events". */
    requests: [] as string[],
    isReachable: true,
    adapter: handleRequest,
  };

  function runRoute(requestLine: string, config: InternalAxiosRequestConfig): unknown {
    function getAccount() {
      const account = server.state.tokens.get(String(config.headers.Authorization).replace('Bearer ', ''));
      if (!account) throw new FakeProblem(401, 'unauthorized');
      return account;
    }
    if (!requestLine.startsWith('POST /auth/')) getAccount();

    for (const [pattern, handleRoute] of Object.entries(server.routes)) {
      const match = new RegExp(`^${pattern.replace(/:\w+/g, '([^/]+)')}$`).exec(requestLine);
      if (!match) continue;
      const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
      return handleRoute({
        state: server.state,
        params: match.slice(1).map(decodeURIComponent),
        body: body as never,
        getAccount,
      });
    }
    throw new FakeProblem(404, 'not_found');
  }

  async function handleRequest(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    if (!server.isReachable) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    const requestLine = `${config.method?.toUpperCase()} ${config.url}`;
    server.requests.push(requestLine);
    const buildResponse = (status: number, body: unknown) => ({
      status,
      statusText: '',
      headers: {},
      config,
      data: JSON.stringify(body),
    });
    try {
      return buildResponse(200, await applyTimeout(runRoute(requestLine, config), config));
    } catch (error) {
      if (!(error instanceof FakeProblem)) throw error;
      const { status, code } = error;
      throw new AxiosError(
        code,
        AxiosError.ERR_BAD_RESPONSE,
        config,
        null,
        buildResponse(status, { status, code, title: code }),
      );
    }
  }

  return server;
}
