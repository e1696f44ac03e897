import { FakeProblem } from '@dev/fake-server';
import { advanceTime, createLinkedPhone, delayResponses, launchLinkedPhone, screen } from '@test/test-phone';

import { FAILED_QUERY_REFETCH_INTERVAL_MS } from '@/runtime/query-client';

const RESULTS_ROUTE = 'GET /athletes/:id/results';
const TIMEOUT_MESSAGE = 'The server took too long to answer.';

test('a refresh times out after 10 seconds, and a banner appears above the stored result', async () => {
  const phone = await launchLinkedPhone();
  delayResponses(phone, RESULTS_ROUTE, 60_000);
  jest.setSystemTime(Date.now() + 2 * 60 * 60_000);
  await phone.launch();

  await advanceTime(9900);
  expect(screen.queryByText(TIMEOUT_MESSAGE)).toBeNull();
  await advanceTime(200);

  expect(screen.getByText(TIMEOUT_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Last result, Richmond Park/)).toBeOnTheScreen();
});

test('results that failed to load appear by themselves once the server has recovered', async () => {
  const phone = await createLinkedPhone();
  const listResults = phone.server.routes[RESULTS_ROUTE]!;
  phone.server.routes[RESULTS_ROUTE] = () => Promise.reject(new FakeProblem(500, 'internal_error'));
  await phone.launch();
  expect(screen.getByText('Couldn’t load results')).toBeOnTheScreen();

  phone.server.routes[RESULTS_ROUTE] = listResults;
  await advanceTime(FAILED_QUERY_REFETCH_INTERVAL_MS);

  expect(screen.getByLabelText(/^Last result, Richmond Park/)).toBeOnTheScreen();
});
