import { buildWeeklyResults } from '@saturday-five/shared/testing';
import { launchWithResults, syncResults } from '@test/result-helpers';
import { pressTab, screen } from '@test/test-phone';

test('acceptance check 5: syncing a 25th result achieves the 25 badge and makes the next target 50', async () => {
  const results = buildWeeklyResults(25);
  const phone = await launchWithResults(results.slice(0, 24), '/achievements?view=milestones');
  expect(await screen.findByLabelText(/^24 runs\. Next target 25\./)).toBeOnTheScreen();

  await syncResults(phone, results);

  expect(
    await screen.findByLabelText(/^25 runs badge, achieved on Saturday 9 January 2027/),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText(/^25 runs\. Next target 50\./)).toBeOnTheScreen();
});

test('acceptance check 6: 22:07 and 23:07 fill only cell 07, and completion reads 1/60', async () => {
  await launchWithResults(buildWeeklyResults([{ timeSeconds: 22 * 60 + 7 }, { timeSeconds: 23 * 60 + 7 }]));

  await pressTab('Achievements');
  await pressTab('Bingo');

  expect(screen.getByLabelText(/^Second \d\d, filled/)).toHaveTextContent('07');
  expect(screen.getAllByLabelText(/^Second \d\d, not yet/)).toHaveLength(59);
  expect(screen.getByText('1/60 seconds')).toBeOnTheScreen();
});
