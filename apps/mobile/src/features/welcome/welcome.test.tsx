import { advanceTime, createTestPhone, press, pressTab, screen, typeText } from '@test/test-phone';
import { fireEvent } from '@testing-library/react-native';

async function launchWelcome() {
  const phone = createTestPhone();
  await phone.launch();
  return phone;
}

async function submitNumber(text: string) {
  await typeText('Athlete number', text);
  await press('Continue');
}

describe('linking', () => {
  test('an unknown number shows "No athlete found"', async () => {
    await launchWelcome();
    await submitNumber('A999');
    expect(screen.getByText('No athlete found')).toBeOnTheScreen();
  });

  test('a number in lower case with spaces and leading zeros links the athlete', async () => {
    await launchWelcome();
    await submitNumber(' a000100 ');
    expect(await screen.findByText('Hello, Alex')).toBeOnTheScreen();
  });

  test('the token is in secure storage and nowhere else', async () => {
    const { server, services } = await launchWelcome();
    await submitNumber('A100');
    const [token] = server.state.tokens.keys();
    expect([...services.secureStorage.items.values()].join()).toContain(token);
    expect([...services.storage.items.values()].join()).not.toContain(token);
  });

  test('when the provider refuses, the user can continue with the barcode alone', async () => {
    const { server } = await launchWelcome();
    server.state.providerStatus = 'refused';
    await submitNumber('A777');

    await press('Continue with barcode only');
    await pressTab('Barcode');

    expect(screen.getByRole('img', { name: 'Barcode for A777' })).toBeOnTheScreen();
  });

  test('when the provider refuses, "Import my results" opens Import', async () => {
    const { server } = await launchWelcome();
    server.state.providerStatus = 'refused';
    await submitNumber('A777');

    await press('Import my results');

    expect(screen).toHavePathname('/import');
  });
});

describe('scanning', () => {
  async function scanFrames(content: string, frameCount = 1) {
    await press('Scan barcode');
    const camera = await screen.findByTestId('camera');
    const { onScan } = camera.props;
    fireEvent(camera, 'scan', content);
    for (let frame = 1; frame < frameCount; frame++) onScan(content);
    await advanceTime();
  }

  test('the camera permission is not requested before Scan opens', async () => {
    const { services } = await launchWelcome();
    expect(services.scanner.requestPermission).not.toHaveBeenCalled();
  });

  test('an all-digit barcode links that athlete', async () => {
    await launchWelcome();
    await scanFrames('100');
    expect(await screen.findByText('Hello, Alex')).toBeOnTheScreen();
  });

  test('one code in 30 frames sends one link request', async () => {
    const { server } = await launchWelcome();
    await scanFrames('A100', 30);
    expect(server.requests.filter((request) => request === 'POST /auth/link')).toHaveLength(1);
  });

  test('a finish token is named as one', async () => {
    await launchWelcome();
    await scanFrames('P0308');
    expect(screen.getByText(/^That’s a finish token/)).toBeOnTheScreen();
  });

  test('refusing the prompt shows manual entry with a link to the settings', async () => {
    const { services } = await launchWelcome();
    services.scanner.permission.answer = 'denied';
    await press('Scan barcode');

    await press('Open Settings');

    expect(services.links.openSettings).toHaveBeenCalled();
  });

  test('granting access in the settings opens the camera on return', async () => {
    const phone = await launchWelcome();
    phone.services.scanner.permission.status = 'denied';
    await press('Scan barcode');

    await phone.setForeground(false);
    phone.services.scanner.permission.status = 'granted';
    await phone.setForeground(true);

    expect(screen.getByTestId('camera')).toBeOnTheScreen();
  });
});
