import { buildResult, buildWeeklyResults } from '@saturday-five/shared/testing';
import { launchWithResults, syncResults } from '@test/result-helpers';
import { advanceTime, press, pressTab, screen } from '@test/test-phone';
import { router } from 'expo-router';
import { act } from 'expo-router/testing-library';

const HISTORY = buildWeeklyResults(24, '2027-01-02');
const NEW_RESULT = buildResult({ runDate: '2027-01-09', eventShortName: 'York', timeSeconds: 1445 });
const NEW_HISTORY = [...HISTORY, NEW_RESULT];

const queryCelebration = () => screen.queryByRole('button', { name: /^Well done/ });

test('the history at first link is not celebrated', async () => {
  const phone = await launchWithResults(NEW_HISTORY);
  await advanceTime(1000);
  expect(queryCelebration()).toBeNull();
  expect(phone.services.haptics.signalSuccess).not.toHaveBeenCalled();
});

test('a new result is celebrated with one haptic, and the card opens it', async () => {
  const phone = await launchWithResults(HISTORY);
  await syncResults(phone, NEW_HISTORY);

  await press('Well done. 25 runs. Milestone reached. New PB. Letter Y. Bingo second 05');

  expect(phone.services.haptics.signalSuccess).toHaveBeenCalledTimes(1);
  expect(screen).toHavePathname(`/athletes/A100/results/${NEW_RESULT.id}`);
});

test('a celebration does not return after a restart, even if it was never dismissed', async () => {
  const phone = await launchWithResults(HISTORY);
  await syncResults(phone, NEW_HISTORY);
  expect(queryCelebration()).toBeOnTheScreen();

  await phone.launch();
  await advanceTime(1000);
  expect(queryCelebration()).toBeNull();
});

test('a corrected time is not celebrated', async () => {
  const phone = await launchWithResults(NEW_HISTORY);
  await syncResults(phone, [...HISTORY, { ...NEW_RESULT, timeSeconds: 1399 }]);
  expect(screen.getByLabelText(/^Last result.*23 minutes 19 seconds/)).toBeOnTheScreen();
  expect(queryCelebration()).toBeNull();
});

test('on the Barcode tab a celebration waits, also across a restart', async () => {
  const phone = await launchWithResults(HISTORY, '/barcode');
  await syncResults(phone, NEW_HISTORY);
  expect(queryCelebration()).toBeNull();

  await phone.launch('/barcode');
  await pressTab('Home');
  expect(await screen.findByRole('button', { name: /^Well done/ })).toBeOnTheScreen();
});

test('opening the Barcode tab removes a celebration', async () => {
  const phone = await launchWithResults(HISTORY);
  await syncResults(phone, NEW_HISTORY);
  expect(queryCelebration()).toBeOnTheScreen();

  await pressTab('Barcode');
  expect(queryCelebration()).toBeNull();
});

test('a form is not interrupted', async () => {
  const phone = await launchWithResults(HISTORY, '/add-friend');
  await syncResults(phone, NEW_HISTORY);
  expect(queryCelebration()).toBeNull();

  await act(async () => router.navigate('/'));
  expect(await screen.findByRole('button', { name: /^Well done/ })).toBeOnTheScreen();
});

test('a change of athlete is not celebrated', async () => {
  const phone = await launchWithResults(HISTORY);
  phone.server.state.accounts[0]!.profile.linkedAthleteId = 'A300';
  await syncResults(phone, [...HISTORY, { ...NEW_RESULT, athleteId: 'A300' }]);

  expect(await screen.findByLabelText(/^Last result, York/)).toBeOnTheScreen();
  await advanceTime(1000);
  expect(queryCelebration()).toBeNull();
});
