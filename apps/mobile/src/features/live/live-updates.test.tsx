import { getSaturday } from '@dev/fake-server';
import { buildCancellation, buildResult } from '@saturday-five/shared/testing';
import {
  advanceTime,
  createLinkedPhone,
  delayResponses,
  launchLinkedPhone,
  screen,
  type TestPhone,
} from '@test/test-phone';
import { act } from '@testing-library/react-native';

const NEW_RESULT = buildResult({ runDate: '2027-01-10', timeSeconds: 1577 });
const NEW_RESULT_LABEL = /^Last result, .*26 minutes 17 seconds/;

async function acceptSocket({ server, services }: TestPhone) {
  services.liveSocket.accept();
  await advanceTime(1000);
  return server.requests.splice(0);
}

async function sendMessages({ services }: TestPhone, ...messages: object[]) {
  messages.forEach(services.liveSocket.send);
  await advanceTime(1000);
}

async function launchConnectedPhone(initialUrl = '/') {
  const phone = await launchLinkedPhone(initialUrl);
  await acceptSocket(phone);
  return phone;
}

test('a new result appears with no user action', async () => {
  const phone = await launchConnectedPhone();

  phone.server.state.results.push(NEW_RESULT);
  await sendMessages(phone, { topic: 'athlete', athleteId: 'A100' });

  expect(screen.getByLabelText(NEW_RESULT_LABEL)).toBeOnTheScreen();
});

test('a new cancellation of the home event appears with no user action', async () => {
  const phone = await launchConnectedPhone();

  phone.server.state.cancellations.push(buildCancellation({ date: getSaturday(-1) }));
  await sendMessages(phone, { topic: 'cancellations' });

  expect(screen.getByText(/Bushy Park is cancelled/)).toBeOnTheScreen();
});

test('a burst of messages about 100 friends reads the follow list once', async () => {
  const phone = await launchConnectedPhone();

  const messages = Array.from({ length: 100 }, (_, index) => ({
    topic: 'athlete',
    athleteId: `A${1000 + index}`,
  }));
  await sendMessages(phone, ...messages);

  expect(phone.server.requests).toEqual(['GET /follows']);
});

test('a message during the first load is not lost', async () => {
  const phone = await createLinkedPhone();
  delayResponses(phone, 'GET /athletes/:id/results', 3000);
  await phone.launch();

  phone.server.state.results.push(NEW_RESULT);
  await sendMessages(phone, { topic: 'athlete', athleteId: 'A100' });
  await advanceTime(6000);

  expect(screen.getByLabelText(NEW_RESULT_LABEL)).toBeOnTheScreen();
});

test('neither a catch-up nor an events message downloads the catalogue again', async () => {
  const phone = await launchLinkedPhone('/map');
  await advanceTime(1000);
  expect(phone.server.requests.splice(0)).toContain('GET /events');

  const catchUpRequests = await acceptSocket(phone);
  await sendMessages(phone, { topic: 'events' });

  expect([...catchUpRequests, ...phone.server.requests]).not.toContain('GET /events');
});

test('an events message loads a catalogue that was empty', async () => {
  const phone = await createLinkedPhone();
  phone.server.state.events = [];
  await phone.launch('/map');
  await acceptSocket(phone);

  await sendMessages(phone, { topic: 'events' });

  expect(phone.server.requests).toContain('GET /events');
});

test('an events message shows the course note of the open event', async () => {
  const phone = await launchConnectedPhone('/events/2');

  phone.server.state.courseNotes['2'] = 'One lap on gravel.';
  await sendMessages(phone, { topic: 'events' });

  expect(screen.getByText('One lap on gravel.')).toBeOnTheScreen();
});

test.each(['setForeground', 'setOnline'] as const)(
  '%s(false) closes the socket, and the return catches up',
  async (setState) => {
    const phone = await launchConnectedPhone();

    await phone[setState](false);
    expect(phone.services.liveSocket.hasConnection()).toBe(false);
    phone.server.state.results.push(NEW_RESULT);
    await phone[setState](true);
    await acceptSocket(phone);

    expect(screen.getByLabelText(NEW_RESULT_LABEL)).toBeOnTheScreen();
  },
);

test('close code 4401 leads to Welcome with the number filled in', async () => {
  const phone = await launchConnectedPhone();

  await act(async () => phone.services.liveSocket.close(4401));

  expect(await screen.findByLabelText('Athlete number')).toHaveDisplayValue('A100');
});

test('a handshake that fails for an expired token leads to Welcome', async () => {
  const phone = await launchLinkedPhone();

  phone.server.state.tokens.clear();
  phone.services.liveSocket.close(1006);
  await advanceTime(1000);

  expect(await screen.findByLabelText('Athlete number')).toBeOnTheScreen();
});
