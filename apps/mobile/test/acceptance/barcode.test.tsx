import { launchLinkedPhone, pressTab, screen } from '@test/test-phone';

test('acceptance check 9: offline, the barcode and number render at full brightness', async () => {
  const phone = await launchLinkedPhone();
  await phone.setOnline(false);
  await phone.launch();

  await pressTab('Barcode');

  expect(screen.getByRole('img', { name: 'Barcode for A100' })).toBeOnTheScreen();
  expect(screen.getByText('A100')).toBeOnTheScreen();
  expect(phone.services.display.state).toEqual({ brightness: 1, isKeptAwake: true });
});
