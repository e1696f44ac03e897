import { FAKE_CODE } from '@dev/fake-server';
import { addFollow } from '@test/friend-fixtures';
import {
  advanceTime,
  createLinkedPhone,
  createTestPhone,
  delayResponses,
  launchLinkedPhone,
  press,
  pressTab,
  screen,
  TEST_START_TIME,
  typeText,
} from '@test/test-phone';

const DAY_MS = 24 * 60 * 60 * 1000;

async function createPhoneWithFollow() {
  const phone = await createLinkedPhone();
  addFollow(phone.account, 'A300', { nickname: 'Sammy' });
  return phone;
}

async function signOutFromSettings() {
  await press('Sign out');
  await press('Yes, sign out');
}

async function submitNumber(athleteId: string) {
  await typeText('Athlete number', athleteId);
  await press('Continue');
}

async function expectFollowListed() {
  await pressTab('Friends');
  expect(await screen.findByText('Sammy')).toBeOnTheScreen();
}

describe('sign-out', () => {
  test('linking again restores the follows', async () => {
    await (await createPhoneWithFollow()).launch('/settings');
    await signOutFromSettings();
    await submitNumber('A100');
    await expectFollowListed();
  });

  test('leaves none of the account’s data in storage', async () => {
    const { services } = await launchLinkedPhone('/settings');
    await signOutFromSettings();
    expect([...services.storage.items.keys()].filter((key) => key.startsWith('account/'))).toEqual([]);
  });

  test('the next athlete sees none of the previous account’s follows', async () => {
    const phone = await createPhoneWithFollow();
    await phone.launch('/friends');
    await pressTab('Home');
    await press('Settings');
    await signOutFromSettings();

    await submitNumber('A200');
    await pressTab('Friends');

    expect(screen.queryByText('Sammy')).toBeNull();
  });
});

describe('the next account', () => {
  test('is not changed by a late response to the previous one', async () => {
    const phone = await launchLinkedPhone('/settings');
    delayResponses(phone, 'PUT /profile', 2000);
    await press(/^Home event/);
    await press(/^Winchester/, 'radio');
    await signOutFromSettings();
    await submitNumber('A200');

    await advanceTime(2000);

    expect(screen.getByText('Hello, Kim')).toBeOnTheScreen();
  });

  test('is not offered the previous one’s Undo', async () => {
    await (await createPhoneWithFollow()).launch('/athletes/A300');
    await press('Remove friend');
    await press('Settings');
    expect(screen.getByText('Undo')).toBeOnTheScreen();

    await signOutFromSettings();

    expect(screen.queryByText('Undo')).toBeNull();
  });

  test('opens without the previous one’s follows when storage cannot be cleared', async () => {
    const phone = await createPhoneWithFollow();
    await phone.launch('/settings');
    phone.services.storage.getAllKeys = () => Promise.reject(new Error('database disk image is malformed'));
    await signOutFromSettings();

    await submitNumber('A200');
    await pressTab('Friends');

    expect(screen.getByText('Saturdays are better together')).toBeOnTheScreen();
  });
});

describe('token', () => {
  test('a 401 leads to Welcome even when secure storage is full', async () => {
    const phone = await createLinkedPhone();
    phone.server.state.tokens.clear();
    phone.services.secureStorage.limits.totalBytes = 0;
    await phone.launch();
    expect(screen.getByText('Welcome back')).toBeOnTheScreen();
  });

  test('renewal without the device key opens no second account', async () => {
    const phone = await createLinkedPhone();
    phone.services.secureStorage.items.delete('device-key.v1');
    jest.setSystemTime(TEST_START_TIME.getTime() + 8 * DAY_MS);
    await phone.launch();
    expect(phone.server.state.accounts).toEqual([phone.account]);
  });

  test('a 401 leads to Welcome, where Continue restores the follows', async () => {
    const phone = await createPhoneWithFollow();
    phone.server.state.tokens.clear();
    await phone.launch();

    await press('Continue');

    await expectFollowListed();
  });

  test.each([
    [6, 1],
    [8, 2],
  ])('a launch after %d days leaves %d issued tokens', async (dayCount, expectedTokenCount) => {
    const phone = await createPhoneWithFollow();
    jest.setSystemTime(TEST_START_TIME.getTime() + dayCount * DAY_MS);
    await phone.launch();
    expect(phone.server.state.tokens.size).toBe(expectedTokenCount);
  });

  test('renewal keeps the account after another phone changed its athlete', async () => {
    const phone = await createPhoneWithFollow();
    phone.account.profile.linkedAthleteId = 'A200';
    jest.setSystemTime(TEST_START_TIME.getTime() + 8 * DAY_MS);

    await phone.launch();

    expect(phone.server.state.accounts).toEqual([phone.account]);
    expect(await screen.findByText('Hello, Kim')).toBeOnTheScreen();
  });
});

describe('another phone', () => {
  async function submitCode(code: string) {
    await typeText('Code', code);
    await press('Sign in');
  }

  test('the code from Settings opens the same account', async () => {
    const firstPhone = await createPhoneWithFollow();
    await firstPhone.launch('/settings/another-phone');
    const code: string = screen.getByText(/^\w{4}-\w{4}$/).props.children;
    screen.unmount();
    await createTestPhone(firstPhone.server).launch();

    await press('I have a sign-in code');
    await submitCode(` ${code.toLowerCase().replace('-', ' ')}`);

    await expectFollowListed();
  });

  test('a wrong code names the cause', async () => {
    await createTestPhone().launch('/sign-in-code');
    await submitCode('AAAA-AAAA');
    expect(screen.getByText('That code is wrong, already used or expired.')).toBeOnTheScreen();
  });

  test('a code sent to the recovery email opens the same account', async () => {
    const { server, account } = await createPhoneWithFollow();
    account.profile.recoveryEmail = 'alex@example.com';
    await createTestPhone(server).launch('/sign-in-code');

    await press('Email me a code');
    await typeText('Email address', 'alex@example.com ');
    await press('Send code');
    await submitCode(FAKE_CODE);

    await expectFollowListed();
  });

  test('email is not offered by a server without mail', async () => {
    const phone = createTestPhone();
    phone.server.state.isMailConfigured = false;
    await phone.launch('/sign-in-code');
    expect(screen.getByLabelText('Code')).toBeOnTheScreen();
    expect(screen.queryByText('Email me a code')).toBeNull();
  });
});

test('a damaged session record leads to Welcome, where linking restores the follows', async () => {
  const phone = await createPhoneWithFollow();
  phone.services.secureStorage.items.set('session.v1', '{"token":');
  await phone.launch();
  await submitNumber('A100');
  await expectFollowListed();
});
