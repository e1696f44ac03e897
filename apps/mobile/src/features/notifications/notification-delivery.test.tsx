import { FakeProblem, getSaturday } from '@dev/fake-server';
import { buildCancellation, buildResult } from '@saturday-five/shared/testing';
import { buildNotification } from '@test/build-notification';
import {
  advanceTime,
  createLinkedPhone,
  createTestPhone,
  launchLinkedPhone,
  press,
  screen,
} from '@test/test-phone';
import { act } from '@testing-library/react-native';

import { signOut } from '@/features/session/session-actions';
import { loadRuntime } from '@/runtime/runtime';

import { deliverNotifications, runBackgroundCheck } from './deliver-notifications';
import { optInPhone } from './phone-opt-in';

async function createOptedInPhone() {
  const phone = createTestPhone();
  const account = await phone.link();
  const runtime = await loadRuntime(phone.services);
  await optInPhone(runtime);
  return {
    ...phone,
    runtime,
    shownTitles: phone.services.pushGateway.state.shownTitles,
    addNotification: (title: string) => account.notifications.unshift(buildNotification(title)),
  };
}

describe('delivery', () => {
  test('a notification from the socket is not shown again by the background task', async () => {
    const { services, launch, addNotification, shownTitles } = await createOptedInPhone();
    await launch();

    addNotification('New PB!');
    services.liveSocket.send({ topic: 'notifications' });
    await advanceTime(1000);
    expect(shownTitles).toEqual(['New PB!']);
    await runBackgroundCheck(services);

    expect(shownTitles).toEqual(['New PB!']);
  });

  test('simultaneous checks show each notification once, oldest first', async () => {
    const { services, runtime, addNotification, shownTitles } = await createOptedInPhone();
    ['First', 'Second'].forEach(addNotification);

    await Promise.all([runBackgroundCheck(services), deliverNotifications(runtime)]);

    expect(shownTitles).toEqual(['First', 'Second']);
  });

  test('a check that fails midway is completed by the next', async () => {
    const { services, addNotification, shownTitles } = await createOptedInPhone();
    ['First', 'Second'].forEach(addNotification);
    services.pushGateway.showNotification
      .mockImplementationOnce(async ({ title }) => void shownTitles.push(title))
      .mockRejectedValueOnce(new Error('unavailable'));

    await expect(runBackgroundCheck(services)).rejects.toThrow('unavailable');
    await runBackgroundCheck(services);

    expect(shownTitles).toEqual(['First', 'Second']);
  });

  test('granting a revoked permission again releases no backlog', async () => {
    const { services, addNotification, shownTitles } = await createOptedInPhone();
    services.pushGateway.permission.status = 'denied';
    addNotification('Missed');
    await runBackgroundCheck(services);

    services.pushGateway.permission.status = 'granted';
    await runBackgroundCheck(services);

    expect(shownTitles).toEqual([]);
  });

  test('a background check that finishes after sign-out shows nothing', async () => {
    const { server, services, runtime, shownTitles } = await createOptedInPhone();
    server.routes['GET /notifications'] = async () => {
      await signOut(runtime);
      return { notifications: [buildNotification('Late')] };
    };

    await runBackgroundCheck(services);

    expect(shownTitles).toEqual([]);
  });

  test('a background check that is rejected after sign-out stores no session', async () => {
    const { server, services, runtime } = await createOptedInPhone();
    server.routes['GET /notifications'] = async () => {
      await signOut(runtime);
      throw new FakeProblem(401, 'unauthorized');
    };

    await expect(runBackgroundCheck(services)).rejects.toMatchObject({ code: 'unauthorized' });
    await advanceTime();

    expect(services.secureStorage.items.has('session.v1')).toBe(false);
  });

  test('a phone that has not opted in sends no request', async () => {
    const phone = await createLinkedPhone();

    await runBackgroundCheck(phone.services);

    expect(phone.server.requests).not.toContain('GET /notifications');
  });
});

describe('taps', () => {
  const result = buildResult({ athleteId: 'A300', runDate: '2027-01-10', timeSeconds: 1577 });
  const notification = buildNotification('Sam’s result is in', { athleteId: 'A300', resultId: result.id });

  test('a tap that launches the app opens a result that is newer than the stored history', async () => {
    const { launch, server, services } = await launchLinkedPhone('/athletes/A300');
    await advanceTime(1000);

    server.state.results.push(result);
    screen.unmount();
    services.pushGateway.emitMessage({ notification, wasTapped: true });
    await launch();

    expect(await screen.findByText('26:17')).toBeOnTheScreen();
    await press('Back');
    expect(screen.getByRole('heading', { name: 'Hello, Alex' })).toBeOnTheScreen();
  });

  test('a tap on a cancellation opens the event with its reason', async () => {
    const { server, services } = await launchLinkedPhone();
    server.state.cancellations.push(
      buildCancellation({ date: getSaturday(-1), eventId: '4', reason: 'Flooded paths' }),
    );
    const overrides = { kind: 'cancellation', athleteId: null, resultId: null, eventId: '4' } as const;

    await act(async () =>
      services.pushGateway.emitMessage({
        notification: buildNotification('Off', overrides),
        wasTapped: true,
      }),
    );

    expect(await screen.findByText(/Flooded paths/)).toBeOnTheScreen();
  });

  test('a notification that only arrives opens nothing', async () => {
    const { services } = await launchLinkedPhone();

    await act(async () => services.pushGateway.emitMessage({ notification, wasTapped: false }));
    await advanceTime();

    expect(screen.getByRole('heading', { name: 'Hello, Alex' })).toBeOnTheScreen();
  });
});
