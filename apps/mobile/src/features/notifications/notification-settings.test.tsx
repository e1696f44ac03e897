import { FakeProblem } from '@dev/fake-server';
import { buildNotification } from '@test/build-notification';
import { FAKE_PUSH_TOKEN } from '@test/fakes/push-gateway';
import { advanceTime, createTestPhone, launchLinkedPhone, press, screen } from '@test/test-phone';
import { fireEvent } from '@testing-library/react-native';

import { runBackgroundCheck } from './deliver-notifications';

const RESULTS = 'New results';
const CANCELLATIONS = 'Home event cancelled';

const getSwitch = (name: string) => screen.getByRole('switch', { name });

async function setSwitch(name: string, value: boolean) {
  fireEvent(getSwitch(name), 'valueChange', value);
  await advanceTime();
}

test('turning a switch on asks for the permission, then saves the choice and the token', async () => {
  const { account, services } = await launchLinkedPhone('/settings');
  expect(services.pushGateway.permission.status).toBe('undetermined');

  await setSwitch(RESULTS, true);

  expect(getSwitch(RESULTS)).toBeChecked();
  expect(getSwitch(CANCELLATIONS)).not.toBeChecked();
  expect(account.profile).toMatchObject({
    notifyResults: true,
    notifyCancellations: false,
    pushToken: FAKE_PUSH_TOKEN,
  });
});

test('a refused permission leaves the switch off and offers the device settings', async () => {
  const { server, services } = await launchLinkedPhone('/settings');
  services.pushGateway.permission.answer = 'denied';

  await setSwitch(RESULTS, true);
  await press(/^Notifications are blocked/);

  expect(getSwitch(RESULTS)).not.toBeChecked();
  expect(server.requests).not.toContain('PUT /profile');
  expect(services.links.openSettings).toHaveBeenCalledTimes(1);
});

test('the switches follow a permission that changes in the device settings', async () => {
  const phone = await launchLinkedPhone('/settings');
  await setSwitch(RESULTS, true);
  async function changePermission(status: 'granted' | 'denied') {
    await phone.setForeground(false);
    phone.services.pushGateway.permission.status = status;
    await phone.setForeground(true);
  }

  await changePermission('denied');
  expect(getSwitch(RESULTS)).not.toBeChecked();

  await changePermission('granted');
  expect(getSwitch(RESULTS)).toBeChecked();
  expect(screen.queryByText('Notifications are blocked')).toBeNull();
});

test('a failed save is shown and the switch returns to its saved value', async () => {
  const { server } = await launchLinkedPhone('/settings');
  server.routes['PUT /profile'] = () => {
    throw new FakeProblem(503, 'service_unavailable');
  };

  await setSwitch(CANCELLATIONS, true);

  expect(screen.getByRole('alert', { name: /^Couldn’t save that. Our server/ })).toBeOnTheScreen();
  expect(getSwitch(CANCELLATIONS)).not.toBeChecked();
});

test('turning the last switch off stops background checks and clears the token', async () => {
  const { account, services } = await launchLinkedPhone('/settings');
  await setSwitch(RESULTS, true);
  await setSwitch(CANCELLATIONS, true);

  await setSwitch(RESULTS, false);
  expect(services.pushGateway.state.isRegistered).toBe(true);

  await setSwitch(CANCELLATIONS, false);
  expect(services.pushGateway.state.isRegistered).toBe(false);
  expect(account.profile).toMatchObject({
    notifyResults: false,
    notifyCancellations: false,
    pushToken: null,
  });
});

test('a second phone turns its own permission on and is not shown the backlog', async () => {
  const phone = createTestPhone();
  const account = await phone.link();
  account.profile.notifyResults = true;
  account.notifications = [buildNotification('Earlier')];
  await phone.launch('/settings');
  expect(getSwitch(RESULTS)).not.toBeChecked();

  await press(/^Turn on for this phone/);
  account.notifications.unshift(buildNotification('Later'));
  await runBackgroundCheck(phone.services);

  expect(getSwitch(RESULTS)).toBeChecked();
  expect(phone.services.pushGateway.state.shownTitles).toEqual(['Later']);
});

test.each([
  ['Sign out', 'Yes, sign out'],
  ['Delete my data', 'Delete everything'],
])('%s stops background checks and clears what they stored', async (rowLabel, confirmLabel) => {
  const { services } = await launchLinkedPhone('/settings');
  await setSwitch(RESULTS, true);

  await press(rowLabel);
  await press(confirmLabel);

  expect(services.pushGateway.state.isRegistered).toBe(false);
  expect([...services.storage.items.keys()].filter((key) => key.includes('notification'))).toEqual([]);
});
