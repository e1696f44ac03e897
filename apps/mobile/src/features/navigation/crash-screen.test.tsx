import { launchLinkedPhone, press, screen } from '@test/test-phone';

jest.mock('@/features/import/ImportScreen', () => ({
  ImportScreen() {
    throw new Error('Render failed');
  },
}));

beforeEach(() => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
});

test('a render error is reported', async () => {
  const { services } = await launchLinkedPhone('/import');
  expect(services.crashReporter.reportError.mock.calls).toEqual([[new Error('Render failed')]]);
});

test('the barcode stays available, at full brightness', async () => {
  const { services } = await launchLinkedPhone('/import');
  expect(screen.getByRole('img', { name: 'Barcode for A100' })).toBeOnTheScreen();
  expect(services.display.state.brightness).toBe(1);
});

test('Try again leaves a screen that keeps failing', async () => {
  await launchLinkedPhone('/settings');
  await press('Import my results');

  await press('Try again');

  expect(screen.getByText('Hello, Alex')).toBeOnTheScreen();
});
