import { createTestPhone, press, screen } from '@test/test-phone';

test('acceptance check 12: Delete my data returns to Welcome and leaves no follows on the server', async () => {
  const phone = createTestPhone();
  const account = await phone.link('A100');
  account.follows = ['A200', 'A300'].map((athleteId) => ({
    athleteId,
    nickname: null,
    isFamily: false,
    addedAt: new Date().toISOString(),
  }));
  await phone.launch('/settings');

  await press('Delete my data');
  await press('Delete everything');

  expect(await screen.findByLabelText('Athlete number')).toBeOnTheScreen();
  expect(phone.server.state.accounts.flatMap(({ follows }) => follows)).toEqual([]);
});
