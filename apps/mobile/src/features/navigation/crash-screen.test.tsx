import { launchLinkedPhone, screen } from '@test/test-phone';

jest.mock('@/features/import/ImportScreen', () => ({
  ImportScreen() {
    throw new Error('Render failed');
  },
}));

test('a render error is reported, and the barcode stays available', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});

  const { services } = await launchLinkedPhone('/import');

  expect(screen.getByText('A100')).toBeOnTheScreen();
  expect(services.crashReporter.reportError.mock.calls).toEqual([[new Error('Render failed')]]);
});
