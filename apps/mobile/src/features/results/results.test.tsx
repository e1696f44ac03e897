import { FakeProblem, getSaturday } from '@dev/fake-server';
import { buildResult } from '@saturday-five/shared/testing';
import { advanceTime, createTestPhone, launchLinkedPhone, press, screen, typeText } from '@test/test-phone';
import { act } from '@testing-library/react-native';

const RESULTS_ROUTE = 'GET /athletes/:id/results';

const countRows = () => screen.queryAllByTestId('result-row').length;

async function pullToRefresh() {
  await act(async () => screen.getByTestId('result-list').props.refreshControl.props.onRefresh());
  await advanceTime();
}

function failWithServerError(): never {
  throw new FakeProblem(503, 'service_unavailable');
}

describe('list', () => {
  test('an athlete without results sees "No runs yet"', async () => {
    await launchLinkedPhone('/results', 'A200');
    expect(screen.getByText('No runs yet')).toBeOnTheScreen();
  });

  test('1,000 results mount fewer than 40 rows', async () => {
    const phone = createTestPhone();
    phone.server.state.results = Array.from({ length: 1000 }, (_, week) =>
      buildResult({ runDate: getSaturday(week) }),
    );
    await phone.link();
    await phone.launch('/results');
    await advanceTime(1000);
    expect(countRows()).toBeGreaterThan(0);
    expect(countRows()).toBeLessThan(40);
  });

  test('a missing age grade is a dash', async () => {
    const phone = createTestPhone();
    phone.server.state.results = [buildResult({ position: 9, ageGrade: null })];
    await phone.link();
    await phone.launch('/results');
    expect(screen.getByText('Position 9 · –')).toBeOnTheScreen();
  });

  test('a row opens Result Detail with the gender position', async () => {
    await launchLinkedPhone('/results');
    await press(/^Richmond Park, Saturday 9 January/);
    expect(screen.getByText('41')).toBeOnTheScreen();
  });
});

describe('filters', () => {
  async function filterByEvent(searchTerm: string) {
    await press('All events');
    await typeText('Search', searchTerm);
    await press(/./, 'radio');
  }

  async function filterByYear(year: number) {
    await press('All years');
    await press(new RegExp(`^${year}`), 'radio');
  }

  test('a searched event keeps only its results', async () => {
    await launchLinkedPhone('/results');
    await filterByEvent('bushy ');
    expect(countRows()).toBe(2);
  });

  test('a year keeps only its results', async () => {
    await launchLinkedPhone('/results');
    await filterByYear(2026);
    expect(countRows()).toBe(1);
  });

  test('filters that match nothing can be cleared', async () => {
    await launchLinkedPhone('/results');
    await filterByEvent('richmond');
    await filterByYear(2026);
    await press('Clear filters');
    expect(countRows()).toBe(3);
  });
});

describe('refresh', () => {
  test('a pull shows a new result', async () => {
    const { server } = await launchLinkedPhone('/results');
    server.state.results.push(buildResult({ runDate: getSaturday(5), timeSeconds: 1600 }));
    await pullToRefresh();
    expect(countRows()).toBe(4);
  });

  test('a pull while offline shows a toast', async () => {
    const phone = await launchLinkedPhone('/results');
    await phone.setOnline(false);
    await pullToRefresh();
    expect(screen.getByText(/^You’re offline/)).toBeOnTheScreen();
  });

  test('a server error keeps the rows under a banner', async () => {
    const { server } = await launchLinkedPhone('/results');
    server.routes[RESULTS_ROUTE] = failWithServerError;
    await pullToRefresh();
    expect(screen.getByText('Results may be out of date')).toBeOnTheScreen();
    expect(countRows()).toBe(3);
  });

  test('a refusing provider shows the banner and offers an import', async () => {
    const { server } = await launchLinkedPhone('/results');
    server.state.providerStatus = 'refused';
    await pullToRefresh();
    expect(screen.getByText('Results may be out of date')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Import my results' })).toBeOnTheScreen();
  });

  test('Retry loads the rows after a failed first load', async () => {
    const phone = createTestPhone();
    const workingRoute = phone.server.routes[RESULTS_ROUTE]!;
    phone.server.routes[RESULTS_ROUTE] = failWithServerError;
    await phone.link();
    await phone.launch('/results');

    phone.server.routes[RESULTS_ROUTE] = workingRoute;
    await press('Retry');

    expect(countRows()).toBe(3);
  });
});
