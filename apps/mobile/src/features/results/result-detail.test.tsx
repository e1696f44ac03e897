import { FakeProblem } from '@dev/fake-server';
import { advanceTime, launchLinkedPhone, press, pressTab, screen } from '@test/test-phone';

const PB_URL = '/athletes/A100/results/2027-01-02_1';
const MARK_ROUTE = 'PUT /athletes/:id/results/:resultId/activity-type';

const getSelectedActivity = () => screen.getByRole('tab', { name: /^(Run|Jog|Walk)$/, selected: true });

test('lists what the run earned', async () => {
  await launchLinkedPhone(PB_URL);
  expect(await screen.findByLabelText('New PB. Down from 25:10 to 24:05')).toBeOnTheScreen();
  expect(screen.getByLabelText('Bingo second 05. Took Stopwatch Bingo to 2/60')).toBeOnTheScreen();
  expect(screen.queryByText(/^Letter/)).toBeNull();
});

test('marking the PB as a walk moves the PB and counts a walk, without a celebration', async () => {
  await launchLinkedPhone(PB_URL);
  await pressTab('Walk');
  expect(getSelectedActivity()).toHaveTextContent('Walk');
  expect(screen.queryByLabelText(/^New PB/)).toBeNull();

  await press('Back');
  expect(await screen.findByLabelText(/^Last result, Richmond Park.*personal best/)).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Well done/)).toBeNull();
  await press(/^Next milestone/);
  expect(screen.getByLabelText(/^1 walk\./)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^3 runs\./)).toBeOnTheScreen();
});

test('offline, the mark is shown as not saved and one tap saves it later', async () => {
  const phone = await launchLinkedPhone(PB_URL);
  await phone.setOnline(false);
  await pressTab('Jog');
  expect(screen.getByLabelText(/^Not saved as a jog\. You’re offline/)).toBeOnTheScreen();
  expect(getSelectedActivity()).toHaveTextContent('Run');

  await phone.setOnline(true);
  await press(/^Not saved as a jog/);
  expect(phone.server.state.results[1]?.activityType).toBe('jog');
  expect(screen.queryByLabelText(/^Not saved/)).toBeNull();
});

test('a saved mark stays on screen when the refetch fails', async () => {
  const phone = await launchLinkedPhone(PB_URL);
  phone.server.routes['GET /athletes/:id/results'] = () =>
    Promise.reject(new FakeProblem(500, 'internal_error'));
  await pressTab('Walk');
  expect(getSelectedActivity()).toHaveTextContent('Walk');
  expect(screen.getByLabelText(/^Results may be out of date/)).toBeOnTheScreen();
});

test('a failure after leaving the screen is shown as a toast', async () => {
  const phone = await launchLinkedPhone();
  phone.server.routes[MARK_ROUTE] = () =>
    new Promise((_, reject) => setTimeout(reject, 5000, new FakeProblem(500, 'internal_error')));
  await press(/^Last result/);
  await pressTab('Walk');
  await press('Back');
  await advanceTime(5000);
  expect(screen.getByText(/^Not saved as a walk\. Our server is having trouble/)).toBeOnTheScreen();
});

test('a friend’s result shows what it earned and cannot be marked', async () => {
  await launchLinkedPhone('/athletes/A300/results/2027-01-09_3');
  expect(await screen.findByLabelText('Letter K. Took the Alphabet to 2 letters')).toBeOnTheScreen();
  expect(screen.queryByRole('tab', { name: 'Walk' })).toBeNull();
});
