import { launchLinkedPhone, press, pressTab, screen } from '@test/test-phone';

test('acceptance check 3: Progress with no results shows the hint and no chart', async () => {
  await launchLinkedPhone('/', 'A200');

  await pressTab('Results');
  await press('Progress');

  expect(await screen.findByText(/At least 2 runs are needed/)).toBeOnTheScreen();
  expect(screen.queryByRole('adjustable')).not.toBeOnTheScreen();
});
