import { addAthlete, addFollow } from '@test/friend-fixtures';
import {
  advanceTime,
  createLinkedPhone,
  createTestPhone,
  launchLinkedPhone,
  press,
  pressTab,
  screen,
  typeText,
} from '@test/test-phone';
import { fireEvent } from '@testing-library/react-native';

import { emergencyContactSchema } from './emergency-contacts';

const RESTORED_DISPLAY = { brightness: 0.3, isKeptAwake: false };

describe('display', () => {
  test('changing tab restores the brightness', async () => {
    const { services } = await launchLinkedPhone('/barcode');
    await pressTab('Results');
    expect(services.display.state).toEqual(RESTORED_DISPLAY);
  });

  test('leaving the app restores the brightness', async () => {
    const phone = await launchLinkedPhone('/barcode');
    await phone.setForeground(false);
    expect(phone.services.display.state).toEqual(RESTORED_DISPLAY);
  });

  test('returning to the app raises the brightness again', async () => {
    const phone = await launchLinkedPhone('/barcode');
    await phone.setForeground(false);
    await phone.setForeground(true);
    expect(phone.services.display.state.brightness).toBe(1);
  });
});

describe('availability', () => {
  test('a cold start shows the barcode while no request is answered', async () => {
    const phone = await createLinkedPhone();
    phone.services.api.adapter = () => new Promise(() => {});
    await phone.launch('/barcode');
    expect(screen.getByRole('img', { name: 'Barcode for A100' })).toBeOnTheScreen();
  });

  test('the barcode and name survive damage to every stored row', async () => {
    const phone = await launchLinkedPhone();
    for (const key of phone.services.storage.items.keys()) phone.services.storage.items.set(key, '{"trunc');
    await phone.setOnline(false);
    await phone.launch('/barcode');
    expect(screen.getByText('Alex E')).toBeOnTheScreen();
  });

  test('after a 401 the barcode is one tap from Welcome', async () => {
    const phone = await createLinkedPhone();
    phone.server.state.tokens.clear();
    await phone.launch();

    await press('Show my barcode');

    expect(screen.getByRole('img', { name: 'Barcode for A100' })).toBeOnTheScreen();
  });

  test('a first launch without a connection shows the barcode of the typed number', async () => {
    const phone = createTestPhone();
    await phone.launch();
    await phone.setOnline(false);

    await typeText('Athlete number', 'a1234567');
    await press('Continue');
    await press('Show my barcode');

    expect(screen.getByRole('img', { name: 'Barcode for A1234567' })).toBeOnTheScreen();
  });
});

describe('family that the provider cannot look up', () => {
  test('a barcode is named by the nickname', async () => {
    const phone = await createLinkedPhone();
    addAthlete(phone.server, { id: 'A700', firstName: '', lastNameInitial: '', lastSyncedAt: null });
    addFollow(phone.account, 'A700', { nickname: 'Isla', isFamily: true });
    await phone.launch('/barcode');

    await press('Isla', 'checkbox');

    expect(screen.getAllByText('Isla')).toHaveLength(2);
  });

  test('a barcode added offline stays when the connection returns', async () => {
    const phone = await launchLinkedPhone('/add-friend');
    phone.server.state.providerStatus = 'refused';
    await phone.setOnline(false);
    await typeText('Athlete number', 'A700');
    fireEvent(screen.getByRole('switch', { name: 'Family' }), 'valueChange', true);
    await press('Follow');

    await phone.setOnline(true);
    await pressTab('Barcode');
    await press('A700', 'checkbox');

    expect(screen.getByRole('img', { name: 'Barcode for A700' })).toBeOnTheScreen();
  });
});

describe('emergency contact', () => {
  async function saveContact() {
    await press(/^Emergency contact/);
    await typeText('Name', ' Chris ');
    await typeText('Phone number', '07700 900123');
    await press('Save');
  }

  test('is shown after a restart', async () => {
    const phone = await launchLinkedPhone('/barcode');
    await saveContact();
    await phone.launch('/barcode');
    expect(await screen.findByText('Chris · 07700 900123')).toBeOnTheScreen();
  });

  test('is not sent to the server', async () => {
    const { server } = await launchLinkedPhone('/barcode');
    await saveContact();
    await advanceTime();
    expect(server.requests.filter((request) => !request.startsWith('GET'))).toEqual(['POST /auth/link']);
  });

  test('keeps the typed text when the phone cannot store it', async () => {
    const { services } = await launchLinkedPhone('/barcode');
    services.storage.setItem = () => Promise.reject(new Error('disk full'));
    await saveContact();
    expect(screen.getByText('Couldn’t save')).toBeOnTheScreen();
    expect(screen.getByLabelText('Phone number')).toHaveDisplayValue('07700 900123');
  });

  test('asks before Back discards typed text', async () => {
    await launchLinkedPhone('/barcode');
    await press(/^Emergency contact/);
    await typeText('Name', 'Chris');
    await press('Back');
    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  test.each([
    ['+44 7700 900123', '+44 7700 900123'],
    ['(020) 7946 0123', '(020) 7946 0123'],
    ['\u202a+1 202\u2011555\u20110123\u202c', '+1 202-555-0123'],
    ['call Chris', undefined],
    ['12', undefined],
  ])('the phone number %j is read as %j', (phone, expected) => {
    expect(emergencyContactSchema.safeParse({ name: 'Chris', phone }).data?.phone).toBe(expected);
  });
});
