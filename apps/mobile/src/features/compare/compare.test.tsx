import { FakeProblem } from '@dev/fake-server';
import { buildWeeklyResults } from '@saturday-five/shared/testing';
import { dragChartTo, findChart, getChartCanvas, getSpokenSelection } from '@test/chart-helpers';
import { launchWithResults } from '@test/result-helpers';
import { press, pressTab, screen } from '@test/test-phone';
import { VictoryLine } from 'victory-native';

import { ChartCanvas } from '@/features/progress/chart/ChartCanvas';

const JUNIOR = { eventId: '5', eventShortName: 'Bushy juniors', isJunior: true };
const JUNIOR_TIMES = [600, 620].map((timeSeconds) => ({ ...JUNIOR, timeSeconds }));

const buildHistory = (athleteId: string, ...args: Parameters<typeof buildWeeklyResults>) =>
  buildWeeklyResults(...args).map((result) => ({ ...result, athleteId }));

const OWN_RESULTS = buildHistory('A100', [1560, 1500, 1440]);
const SAM_RESULTS = buildHistory('A300', [1380, { timeSeconds: 1320, eventId: '3' }]);
const KIM_RESULTS = buildHistory('A200', [1800, 1900]);

function openCompare(query = '', results = [...OWN_RESULTS, ...SAM_RESULTS, ...KIM_RESULTS]) {
  return launchWithResults(results, `/compare${query}`, { followedIds: ['A300', 'A200'] });
}

async function expectRunners(firstName: string, secondName: string) {
  expect(await screen.findByLabelText(`First runner: ${firstName}`)).toBeOnTheScreen();
  expect(screen.getByLabelText(`Second runner: ${secondName}`)).toBeOnTheScreen();
}

describe('choice of athletes', () => {
  test.each([
    ['', 'You', 'Sam O'],
    ['?second=A200', 'You', 'Kim N'],
    ['?first=A200', 'Kim N', 'You'],
    ['?second=A100', 'Sam O', 'You'],
    ['?first=A200&second=A300', 'Kim N', 'Sam O'],
    ['?first=A100&second=A100', 'You', 'Sam O'],
    ['?first=A999&second=nonsense', 'You', 'Sam O'],
  ])('the query "%s" compares %s and %s', async (query, firstName, secondName) => {
    await openCompare(query);

    await expectRunners(firstName, secondName);
  });

  test('picking another athlete keeps the range', async () => {
    await openCompare();
    await pressTab('3 months');

    await press(/^First runner/);
    await press(/^Kim N/, 'radio');

    expect(await findChart()).toHaveAccessibleName(/last 3 months. Kim N went .* Sam O went/);
  });

  test('picking the athlete of the other side swaps the two', async () => {
    await openCompare();

    await press(/^Second runner/);
    await press(/^You/, 'radio');

    await expectRunners('Sam O', 'You');
  });
});

describe('chart and statistics', () => {
  test('one line is solid and the other dashed', async () => {
    await openCompare();
    await findChart();

    const lines = getChartCanvas().findAllByType(VictoryLine);

    expect(lines.map(({ props }) => props.style.data.strokeDasharray)).toEqual([
      undefined,
      expect.any(String),
    ]);
  });

  test('a drag gives both averages on that date without re-rendering the series', async () => {
    await openCompare();
    await findChart();
    const initialProps = screen.UNSAFE_getByType(ChartCanvas).props;

    await dragChartTo(0);

    expect(getSpokenSelection()).toBe(
      'Saturday 26 December 2026: You 26 minutes 0 seconds, Sam O no run yet',
    );
    expect(screen.UNSAFE_getByType(ChartCanvas).props).toBe(initialProps);
  });

  test('an average from before the range carries into it', async () => {
    const oldResults = buildHistory('A300', [1200], '2024-06-01');
    await openCompare('', [...OWN_RESULTS, ...SAM_RESULTS, ...oldResults]);
    await findChart();

    await dragChartTo(0);

    expect(getSpokenSelection()).toMatch(/26 December 2026.*Sam O 20 minutes 0 seconds/);
  });

  test('statistics are paired', async () => {
    await openCompare();

    expect(await screen.findByLabelText('Runs: You 3, Sam O 2')).toBeOnTheScreen();
    expect(screen.getByLabelText('Pace /km: You 5:00, Sam O 4:30')).toBeOnTheScreen();
    expect(screen.getByLabelText('Change in average: You 1 min faster, Sam O 30 s faster')).toHaveTextContent(
      /−1:00−0:30/,
    );
  });

  test('a run together opens its result', async () => {
    await openCompare();
    expect(await screen.findByText(/^1 run together/)).toBeOnTheScreen();

    await press('Bushy Park, Saturday 2 January 2027: You 25 minutes 0 seconds, Sam O 23 minutes 0 seconds');

    expect(screen).toHavePathname('/athletes/A100/results/2027-01-02_1');
  });

  test('junior results stay out of a 5k comparison', async () => {
    const juniorResults = buildHistory('A300', JUNIOR_TIMES, '2027-01-10');
    await openCompare('', [...OWN_RESULTS, ...SAM_RESULTS, ...juniorResults]);

    expect(
      await screen.findByLabelText('Best: You 24 minutes 0 seconds, Sam O 22 minutes 0 seconds'),
    ).toBeOnTheScreen();
    expect(screen.queryByRole('checkbox', { name: 'Junior 2k' })).not.toBeOnTheScreen();
  });

  test('two athletes with both series can switch to junior', async () => {
    const juniorResults = ['A100', 'A300'].flatMap((athleteId) =>
      buildHistory(athleteId, JUNIOR_TIMES, '2027-01-10'),
    );
    await openCompare('', [...OWN_RESULTS, ...SAM_RESULTS, ...juniorResults]);

    await press('Junior 2k', 'checkbox');

    expect(await findChart()).toHaveAccessibleName(/Junior 2k.*You went from 10 minutes 0 seconds/);
    expect(screen.getByText(/^2 runs together/)).toBeOnTheScreen();
  });
});

describe('states without a chart', () => {
  test('without a follow it offers to add one', async () => {
    await launchWithResults(OWN_RESULTS, '/compare');

    await press('Add a friend');

    expect(screen).toHavePathname('/add-friend');
  });

  test.each([
    [[], /Sam O has no results to compare/],
    [[1400], /needs at least 2 runs from each runner. Sam O has just one/],
    [[JUNIOR, JUNIOR], /You have only 5k results. Sam O has only junior 2k results/],
  ])('a friend with the results %j gives a reason', async (entries, expectedMessage) => {
    await openCompare('', [...OWN_RESULTS, ...buildHistory('A300', entries)]);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.queryByRole('adjustable')).not.toBeOnTheScreen();
  });

  test('a range without enough runs of one athlete offers a wider one', async () => {
    const oldResults = buildHistory('A300', [1400, 1410], '2024-06-01');
    await openCompare('', [...OWN_RESULTS, ...oldResults]);
    await pressTab('3 months');

    await press('Show all time');

    expect(await findChart()).toHaveAccessibleName(/over all time/);
  });

  test('a history that fails to load leaves the pickers usable', async () => {
    const { server } = await openCompare();
    await findChart();
    server.routes['GET /athletes/:id/results'] = () => {
      throw new FakeProblem(503, 'service_unavailable');
    };

    await press(/^Second runner/);
    await press(/^Kim N/, 'radio');

    expect(await screen.findByText('Couldn’t load results')).toBeOnTheScreen();
    await expectRunners('You', 'Kim N');
  });

  test('a provider refusal shows the stale banner above the chart', async () => {
    const { server } = await openCompare();
    await findChart();
    server.state.providerStatus = 'refused';

    await press(/^Second runner/);
    await press(/^Kim N/, 'radio');

    expect(await screen.findByText('Results may be out of date')).toBeOnTheScreen();
    expect(await findChart()).toBeOnTheScreen();
  });
});
