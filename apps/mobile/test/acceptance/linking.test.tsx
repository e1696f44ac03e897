import { createTestPhone, press, pressTab, screen, typeText } from '@test/test-phone';

test('acceptance check 1: an invalid number shows an inline error and sends no request', async () => {
  const phone = createTestPhone();
  await phone.launch();

  await typeText('Athlete number', '123');
  await press('Continue');

  expect(screen.getByText(/letter A followed by 1 to 9 digits/)).toBeOnTheScreen();
  expect(phone.server.requests).toEqual([]);
});

test('acceptance check 2: linking A100 shows the newest result on Home and 3 rows in Results', async () => {
  await createTestPhone().launch();

  await typeText('Athlete number', 'A100');
  await press('Continue');
  expect(
    await screen.findByLabelText(
      /^Last result, Richmond Park, Saturday 9 January 2027, 24 minutes 5 seconds/,
    ),
  ).toBeOnTheScreen();

  await pressTab('Results');
  expect(await screen.findAllByTestId('result-row')).toHaveLength(3);
});
