import { createFakeServer } from '@dev/fake-server';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import cloneDeep from 'lodash/cloneDeep';

import { signInWithNumber } from '@/features/session/session-actions';
import { AppProviders } from '@/runtime/AppProviders';
import { loadRuntime } from '@/runtime/runtime';

import { createFakeServices } from './fake-services';

export { screen };

/** Saturday 9 January 2027 is the most recent event day in every screen test. */
export const TEST_START_TIME = new Date('2027-01-11T12:00:00Z');

const resetClock = () => void jest.useFakeTimers({ now: TEST_START_TIME });

// The first call covers fixtures that a test file builds at module level.
resetClock();
beforeEach(resetClock);

/** Advances the fake clock and lets pending requests, storage reads and renders finish. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  for (let round = 0; round < 5; round++) await act(() => jest.advanceTimersByTimeAsync(1));
}

/** Presses the control with this spoken label. */
export async function press(label: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name: label }));
  await advanceTime();
}

export const pressTab = (label: string) => press(label, 'tab');

export async function typeText(fieldLabel: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(fieldLabel), text);
}

/** One phone with its own storage and services. Pass a server to share it with another phone. */
export function createTestPhone(server = createFakeServer()) {
  const services = createFakeServices(server);
  let app: ReturnType<typeof renderRouter> | undefined;

  return {
    server,
    services,

    /** Stores a session, as an earlier launch would have. Returns the account on the server. */
    async link(athleteId = 'A100') {
      const runtime = await loadRuntime(services);
      await signInWithNumber(runtime, { athleteId });
      return server.state.tokens.get(runtime.session.getSession()!.token!)!;
    },

    /** A cold start of the whole app. A second call is a restart. */
    async launch(initialUrl = '/') {
      app?.unmount();
      app = renderRouter('./src/app', {
        initialUrl,
        wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
      });
      await advanceTime();
    },

    async setOnline(isOnline: boolean) {
      server.isReachable = isOnline;
      await act(async () => services.connectivity.setValue(isOnline));
      await advanceTime();
    },

    async setForeground(isForeground: boolean) {
      await act(async () => services.appState.setValue(isForeground));
      await advanceTime();
    },
  };
}

export type TestPhone = ReturnType<typeof createTestPhone>;

/** A phone that is linked to `athleteId` and not running yet. */
export async function createLinkedPhone(athleteId = 'A100') {
  const phone = createTestPhone();
  return { ...phone, account: await phone.link(athleteId) };
}

export async function launchLinkedPhone(initialUrl = '/', athleteId = 'A100') {
  const phone = await createLinkedPhone(athleteId);
  await phone.launch(initialUrl);
  return phone;
}

/** Makes the server handle `route` at once, but deliver its response after `delayMs`. */
export function delayResponses({ server }: TestPhone, route: string, delayMs: number): void {
  const handleRoute = server.routes[route]!;
  server.routes[route] = (request) => {
    const response = cloneDeep(handleRoute(request));
    return new Promise((resolve) => setTimeout(resolve, delayMs, response));
  };
}
