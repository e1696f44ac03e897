import {
  advanceTime,
  createTestPhone,
  launchLinkedPhone,
  press,
  screen,
  type TestPhone,
} from '@test/test-phone';
import { act } from '@testing-library/react-native';
import { router } from 'expo-router';

async function expireSession({ services }: TestPhone) {
  await act(async () => services.liveSocket.close(4401));
  await advanceTime();
}

describe('while signed out', () => {
  test.each(['/', '/settings', '/athletes/A300', '/emergency-contact?athleteId=A100'])(
    'a link to %s opens Welcome',
    async (url) => {
      await createTestPhone().launch(url);
      expect(screen.getByRole('button', { name: 'I have a sign-in code' })).toBeOnTheScreen();
    },
  );

  test.each([
    ['/unknown', 'Go to Home'],
    ['/scan', 'Close'],
    ['/sign-in-code', 'Back'],
    ['/guest-barcode?athleteId=A100', 'Back'],
  ])('a link to %s leads to Welcome through "%s"', async (url, label) => {
    await createTestPhone().launch(url);
    await press(label);
    expect(screen.getByRole('button', { name: 'I have a sign-in code' })).toBeOnTheScreen();
  });
});

describe('when the session ends', () => {
  test('closing Scan leads to Welcome', async () => {
    const phone = await launchLinkedPhone('/add-friend');
    await press('Scan barcode');
    await expireSession(phone);

    await press('Close');

    expect(screen.getByRole('button', { name: 'I have a sign-in code' })).toBeOnTheScreen();
  });

  test('leaving the emergency contact form leads to Welcome', async () => {
    const phone = await launchLinkedPhone('/barcode');
    await press(/^Emergency contact/);
    await expireSession(phone);

    await press('Back');

    expect(screen.getByRole('button', { name: 'I have a sign-in code' })).toBeOnTheScreen();
  });
});

test.each([
  ['All years', 'Filter by year'],
  ['All events', 'Filter by event'],
])('the picker of "%s" closes when a link opens another screen', async (label, title) => {
  await launchLinkedPhone('/results');
  await press(label);
  expect(screen.getByText(title)).toBeOnTheScreen();

  act(() => router.push('/events/2'));
  await advanceTime();

  expect(screen.queryByText(title, { includeHiddenElements: true })).toBeNull();
});
