import { FAKE_CODE } from '@dev/fake-server';
import {
  advanceTime,
  createTestPhone,
  delayResponses,
  launchLinkedPhone,
  press,
  screen,
  typeText,
} from '@test/test-phone';
import { act } from '@testing-library/react-native';
import BottomSheet from '@gorhom/bottom-sheet';

describe('home event', () => {
  async function chooseWinchester() {
    await press(/^Home event/);
    await typeText('Search', 'winch');
    await press(/^Winchester/, 'radio');
  }

  test('a searched event becomes the home event', async () => {
    await launchLinkedPhone('/settings');
    await chooseWinchester();
    expect(screen.getByRole('button', { name: 'Home event, Winchester' })).toBeOnTheScreen();
  });

  test('offline, the failed save is shown and the old event stays', async () => {
    const phone = await launchLinkedPhone('/settings');
    await phone.setOnline(false);
    await chooseWinchester();
    expect(screen.getByText(/^Your home event wasn’t changed/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Home event, Bushy Park' })).toBeOnTheScreen();
  });
});

describe('display', () => {
  test('the distance unit survives a restart', async () => {
    const phone = await launchLinkedPhone('/settings');
    await press(/^Distances/);
    await press('Miles', 'radio');
    await phone.launch('/settings');
    expect(screen.getByRole('button', { name: 'Distances, Miles' })).toBeOnTheScreen();
  });

  test('the dark appearance reaches the system UI', async () => {
    const { services } = await launchLinkedPhone('/settings');
    await press(/^Appearance/);
    await press('Dark', 'radio');
    expect(services.systemUi.setAppearance).toHaveBeenLastCalledWith('dark', '#09090B');
  });
});

describe('change athlete', () => {
  async function changeAthlete(athleteId: string) {
    await press('Change athlete');
    await typeText('Athlete number', athleteId);
    await press('Link this number');
  }

  test('Home shows the new athlete’s result', async () => {
    await launchLinkedPhone('/settings');
    await changeAthlete('A300');
    expect(await screen.findByLabelText(/^Last result, Kingston/)).toBeOnTheScreen();
  });

  test('a profile read that started earlier does not bring the old athlete back', async () => {
    const phone = await launchLinkedPhone('/settings');
    delayResponses(phone, 'GET /profile', 2000);
    phone.services.liveSocket.send({ topic: 'profile' });
    await advanceTime(500);

    await changeAthlete('A300');
    await advanceTime(2000);

    expect(screen.getByText('Hello, Sam')).toBeOnTheScreen();
  });

  test('a change on another phone reaches the barcode', async () => {
    const { account, services } = await launchLinkedPhone('/barcode');
    account.profile.linkedAthleteId = 'A300';
    services.liveSocket.send({ topic: 'profile' });
    await advanceTime(500);
    expect(screen.getByRole('img', { name: 'Barcode for A300' })).toBeOnTheScreen();
  });

  test('an unknown number changes nothing', async () => {
    const { account } = await launchLinkedPhone('/settings');
    await changeAthlete('A999');
    expect(screen.getByText('No athlete found')).toBeOnTheScreen();
    expect(account.profile.linkedAthleteId).toBe('A100');
  });
});

describe('recovery email', () => {
  test('an address is shown once its code is verified', async () => {
    await launchLinkedPhone('/settings');
    await press(/^Recovery email/);
    await typeText('Email address', 'alex@example.com');
    await press('Send code');
    await typeText('Code', FAKE_CODE);
    await press('Verify');
    expect(screen.getByRole('button', { name: 'Recovery email, alex@example.com' })).toBeOnTheScreen();
  });

  test('a verification that ends after Back leaves Settings open', async () => {
    const phone = await launchLinkedPhone('/settings');
    delayResponses(phone, 'POST /me/recovery-email/verification', 1000);
    await press(/^Recovery email/);
    await typeText('Email address', 'alex@example.com');
    await press('Send code');
    await typeText('Code', FAKE_CODE);
    await press('Verify');

    await press('Back');
    await advanceTime(1000);

    expect(screen).toHavePathname('/settings');
  });

  test('a verified address can be removed', async () => {
    const phone = createTestPhone();
    const account = await phone.link();
    account.profile.recoveryEmail = 'alex@example.com';
    await phone.launch('/settings/recovery-email');
    await press('Remove email');
    await press('Remove');
    expect(account.profile.recoveryEmail).toBeNull();
  });

  test('is not offered by a server without mail', async () => {
    const phone = createTestPhone();
    phone.server.state.isMailConfigured = false;
    await phone.link();
    await phone.launch('/settings');
    expect(screen.getByText('Use on another phone')).toBeOnTheScreen();
    expect(screen.queryByText('Recovery email')).toBeNull();
  });
});

test('a sign-in code is shown as expired after its time', async () => {
  const phone = await launchLinkedPhone('/settings/another-phone');
  await phone.setForeground(false);
  jest.setSystemTime(Date.now() + 12 * 60_000);
  await phone.setForeground(true);
  expect(screen.getByText('This code has expired')).toBeOnTheScreen();
});

describe('delete my data', () => {
  async function confirmDeletion() {
    await press('Delete my data');
    await press('Delete everything');
  }

  test('empties both stores on the phone', async () => {
    const { services } = await launchLinkedPhone('/settings');
    await confirmDeletion();
    await advanceTime(5000);
    expect([...services.storage.items.keys(), ...services.secureStorage.items.keys()]).toEqual([]);
  });

  test('the sheet cannot be dismissed while the server has not answered', async () => {
    delayResponses(await launchLinkedPhone('/settings'), 'DELETE /me', 1000);
    await confirmDeletion();
    expect(screen.UNSAFE_getByType(BottomSheet).props.enablePanDownToClose).toBe(false);
  });

  test('Welcome forgets the number when the token is rejected before the response arrives', async () => {
    const phone = await launchLinkedPhone('/settings');
    delayResponses(phone, 'DELETE /me', 1000);
    await confirmDeletion();

    await act(async () => phone.services.liveSocket.close(4401));
    await advanceTime(1000);

    expect(screen.getByLabelText('Athlete number')).toHaveDisplayValue('');
  });

  test('with an expired token, Welcome says that nothing was deleted', async () => {
    const { server } = await launchLinkedPhone('/settings');
    server.state.tokens.clear();
    await confirmDeletion();
    expect(screen.getByText(/^Your session ended before we could delete/)).toBeOnTheScreen();
  });

  test('offline, it says so and clears nothing', async () => {
    const phone = await launchLinkedPhone('/settings');
    await phone.setOnline(false);
    const storedItems = new Map(phone.services.storage.items);

    await confirmDeletion();

    expect(screen.getByText(/^Your data hasn’t been deleted/)).toBeOnTheScreen();
    expect(phone.services.storage.items).toEqual(storedItems);
  });
});
