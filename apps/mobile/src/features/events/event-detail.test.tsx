import { buildCancellation, buildResult } from '@saturday-five/shared/testing';
import { createLinkedPhone, listLabels, NEXT_SATURDAY } from '@test/map-helpers';
import { launchLinkedPhone, press, screen } from '@test/test-phone';
import { addDays } from '@saturday-five/shared';

test('shows the course, start time, country and the user’s history', async () => {
  const phone = await createLinkedPhone();
  phone.server.state.courseNotes['1'] = 'One flat lap on grass and trail.';
  await phone.launch('/events/1');

  expect(screen.getByText('One flat lap on grass and trail.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Start time, Usually 09:00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Country, United Kingdom')).toBeOnTheScreen();
  expect(
    screen.getByLabelText('Your best here, 24 minutes 5 seconds, 2 runs since Dec 2026'),
  ).toBeOnTheScreen();
  expect(screen.getAllByTestId('result-row')).toHaveLength(2);
});

test('shows the location text and the new letter of an unvisited event without a course note', async () => {
  await launchLinkedPhone('/events/4');

  expect(screen.getByText('North Walls, Winchester')).toBeOnTheScreen();
  expect(screen.getByText('A run here adds W to your Alphabet.')).toBeOnTheScreen();
});

test('shows a cancellation with its date, and where to run instead', async () => {
  const phone = await createLinkedPhone();
  phone.server.state.cancellations = [buildCancellation({ date: NEXT_SATURDAY, reason: 'Ice' })];
  await phone.launch('/events/1');

  expect(screen.getByLabelText('Cancelled on Saturday 16 January. Ice')).toBeOnTheScreen();
  expect(listLabels('event-row').map((label) => label.split(',')[0])).toEqual([
    'Kingston',
    'Richmond Park',
    'Winchester',
  ]);
});

test('opens the event’s own page', async () => {
  const phone = await launchLinkedPhone('/events/4');

  await press('Open the event’s page');

  expect(phone.services.links.openUrl).toHaveBeenCalledWith('https://events.example/4/');
});

test('sets the home event', async () => {
  const phone = await launchLinkedPhone('/events/4');

  await press('Set as home event');

  expect(phone.account.profile.homeEventId).toBe('4');
  expect(screen.getByText('Your home event')).toBeOnTheScreen();
  expect(screen.queryByText('Set as home event')).toBeNull();
});

test('says when the home event could not be saved', async () => {
  const phone = await launchLinkedPhone('/events/4');
  await phone.setOnline(false);

  await press('Set as home event');

  expect(screen.getByText('Your home event wasn’t changed')).toBeOnTheScreen();
});

test('opens offline for an event that was never opened before', async () => {
  const phone = await launchLinkedPhone('/map');
  await phone.setOnline(false);
  await phone.launch('/events/4');

  expect(screen.getByRole('heading', { name: 'Winchester' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Start time, Usually 09:00')).toBeOnTheScreen();
});

test('shows a closed event offline with its runs and no way to make it home', async () => {
  const phone = await createLinkedPhone();
  phone.server.state.results.push(buildResult({ eventId: 'closed', eventShortName: 'Old Mill' }));
  await phone.launch('/map');
  await phone.setOnline(false);
  await phone.launch('/events/closed');

  expect(screen.getByText('This event has closed')).toBeOnTheScreen();
  expect(screen.getAllByTestId('result-row')).toHaveLength(1);
  expect(screen.queryByText('Set as home event')).toBeNull();
});

test('lists a long history a page at a time', async () => {
  const phone = await createLinkedPhone();
  phone.server.state.results = Array.from({ length: 30 }, (_, index) =>
    buildResult({ runDate: addDays('2026-01-03', 7 * index) }),
  );
  await phone.launch('/events/1');
  expect(screen.getAllByTestId('result-row')).toHaveLength(4);

  await press('Show 20 more of 26: Your runs here');

  expect(screen.getAllByTestId('result-row')).toHaveLength(24);
});

test('says when an event does not exist', async () => {
  await launchLinkedPhone('/events/999');

  expect(screen.getByText('Event not found')).toBeOnTheScreen();
});
