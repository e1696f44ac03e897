import { FakeProblem } from '@dev/fake-server';
import { buildWeeklyResults } from '@saturday-five/shared/testing';
import { findChart } from '@test/chart-helpers';
import { launchWithResults } from '@test/result-helpers';
import { createTestPhone, launchLinkedPhone, press, pressTab, screen } from '@test/test-phone';

type Entries = Parameters<typeof buildWeeklyResults>[0];

const PROGRESS_URL = '/athletes/A100/progress';
const KINGSTON = { eventId: '3', eventShortName: 'Kingston' };
const JUNIOR = { eventId: '5', eventShortName: 'Bushy juniors', isJunior: true };

const openProgress = (entries: Entries, lastDate?: string) =>
  launchWithResults(buildWeeklyResults(entries, lastDate), PROGRESS_URL);

describe('hints', () => {
  test('one result gives the hint and no chart', async () => {
    await openProgress([1500]);

    expect(await screen.findByText(/At least 2 runs are needed.*25:00/)).toBeOnTheScreen();
    expect(screen.queryByRole('adjustable')).not.toBeOnTheScreen();
  });

  test('the hint leads to the map', async () => {
    await launchWithResults(buildWeeklyResults([1500]));
    await press('Progress. One more run starts your trend');

    await press('Find an event');

    expect(screen).toHavePathname('/map');
  });

  test('a range with too few results offers the next one that has enough', async () => {
    await openProgress([1500, 1490], '2026-06-06');
    await pressTab('3 months');
    expect(screen.queryByRole('adjustable')).not.toBeOnTheScreen();

    await press('Show the last 12 months');

    expect(await findChart()).toHaveAccessibleName(/2 results/);
  });

  test('a history that ended over a year ago opens on All', async () => {
    await openProgress([1500, 1490], '2023-06-03');

    expect(await screen.findByRole('tab', { name: 'All' })).toBeSelected();
  });

  test('results without age grades offer times instead', async () => {
    await openProgress([{ ageGrade: null }, { ageGrade: null }]);
    await press('Age grade', 'checkbox');

    await press('Show times');

    expect(await findChart()).toHaveAccessibleName(/^Chart of 5k time/);
  });

  test('an event with one result offers all events', async () => {
    await openProgress([1500, KINGSTON]);
    await press('All events');
    await press(/^Kingston/, 'radio');

    await press('Show all events');

    expect(await findChart()).toHaveAccessibleName(/2 results/);
  });
});

describe('filters', () => {
  test('age grade takes the highest as the best', async () => {
    await openProgress([{ ageGrade: 60 }, { ageGrade: 64 }, { ageGrade: 62 }]);

    await press('Age grade', 'checkbox');

    expect(await findChart()).toHaveAccessibleName(/from 60.0% to 62.0%. Best ever 64.0%/);
  });

  test('an event has its own average and best, which is not called a PB', async () => {
    await openProgress([1400, { ...KINGSTON, timeSeconds: 1600 }, { ...KINGSTON, timeSeconds: 1500 }]);

    await press('All events');
    await press(/^Kingston/, 'radio');

    expect(await findChart()).toHaveAccessibleName(
      /to 25 minutes 50 seconds. Event best 25 minutes 0 seconds/,
    );
  });

  test('5k and junior each have their own PB and pace', async () => {
    await openProgress([{ ...JUNIOR, timeSeconds: 570 }, { ...JUNIOR, timeSeconds: 630 }, 1680, 1700]);
    expect(await findChart()).toHaveAccessibleName(/^Chart of 5k time: 2 results.*best 28 minutes/);

    await press('Junior 2k', 'checkbox');

    expect(await findChart()).toHaveAccessibleName(/2 results.*best 9 minutes 30 seconds/);
    expect(screen.getByLabelText(/pace 5:00 per kilometre/)).toBeOnTheScreen();
  });

  test('switching series drops an event of the other series', async () => {
    await openProgress([JUNIOR, JUNIOR, KINGSTON, KINGSTON]);
    await press('All events');
    await press(/^Kingston/, 'radio');

    await press('Junior 2k', 'checkbox');

    expect(screen.getByRole('button', { name: 'All events' })).toBeOnTheScreen();
    expect(await findChart()).toHaveAccessibleName(/^Chart of Junior 2k/);
  });

  test('one series has no series switch', async () => {
    await openProgress([JUNIOR, JUNIOR]);

    expect(await findChart()).toHaveAccessibleName(/^Chart of Junior 2k/);
    expect(screen.queryByRole('checkbox', { name: '5k' })).not.toBeOnTheScreen();
  });
});

describe('statistics and records', () => {
  test('the statistics follow the range', async () => {
    await openProgress([{ runDate: '2026-03-07', timeSeconds: 1400 }, 1600, 1500]);

    await pressTab('3 months');

    expect(
      screen.getByLabelText(
        'Last 3 months: best 25 minutes 0 seconds, average 25 minutes 50 seconds, pace 5:10 per kilometre. ' +
          'The rolling average is the same as on 2 Jan 2027.',
      ),
    ).toBeOnTheScreen();
  });

  test('pace is per mile when the user chose miles', async () => {
    const phone = createTestPhone();
    await phone.services.storage.setItem(
      'settings.v1',
      JSON.stringify({ distanceUnit: 'mi', appearance: 'system' }),
    );
    await phone.link();
    await phone.launch(PROGRESS_URL);

    expect(
      await screen.findByLabelText(/pace 7:52 per mile. The rolling average is 43 s faster/),
    ).toBeOnTheScreen();
  });

  test('each year has its count', async () => {
    await launchLinkedPhone(PROGRESS_URL);

    expect(await screen.findByLabelText('2026, 1 run')).toBeOnTheScreen();
    expect(screen.getByLabelText('2027, 2 runs')).toBeOnTheScreen();
  });

  test('a PB history row gives the improvement and opens its result', async () => {
    await launchLinkedPhone(PROGRESS_URL);

    await press('2 Jan 2027, Bushy Park, 24 minutes 5 seconds, 1 min 5 s faster');

    expect(screen).toHavePathname('/athletes/A100/results/2027-01-02_1');
  });

  test('300 events mount four rows, then twenty more on request', async () => {
    await openProgress(
      Array.from({ length: 300 }, (_, index) => ({ eventId: `${index}`, eventShortName: `Park ${index}` })),
    );
    const countEventRows = () => screen.getAllByLabelText(/^Park \d+,/).length;
    await findChart();
    expect(countEventRows()).toBe(4);

    await press('Show 20 more of 296: Best at each event');

    expect(countEventRows()).toBe(24);
  });

  test('a history of walks has a chart and no PB', async () => {
    await openProgress([{ activityType: 'walk' }, { activityType: 'walk' }]);

    expect(await findChart()).toHaveAccessibleName(/2 results/);
    expect(screen.getByLabelText('Personal best, none yet')).toBeOnTheScreen();
  });
});

describe('data states', () => {
  test('a failed load can be retried', async () => {
    const phone = createTestPhone();
    await phone.link();
    const listResults = phone.server.routes['GET /athletes/:id/results']!;
    phone.server.routes['GET /athletes/:id/results'] = () => {
      throw new FakeProblem(503, 'service_unavailable');
    };
    await phone.launch(PROGRESS_URL);
    expect(await screen.findByText('Couldn’t load results')).toBeOnTheScreen();

    phone.server.routes['GET /athletes/:id/results'] = listResults;
    await press('Retry');

    expect(await findChart()).toBeOnTheScreen();
  });

  test('the chart opens offline after a restart', async () => {
    const phone = await launchLinkedPhone();
    await phone.setOnline(false);

    await phone.launch(PROGRESS_URL);

    expect(await findChart()).toHaveAccessibleName(/3 results/);
  });
});

describe('the trend card on Home', () => {
  test('gives the average and its change, and opens Progress', async () => {
    await launchWithResults(buildWeeklyResults([...Array(5).fill(1499), ...Array(5).fill(1478)]));

    await press('Progress. Average of last 5, 24 minutes 38 seconds, 21 s faster than 5 runs ago');

    expect(screen).toHavePathname(PROGRESS_URL);
  });

  test('names the number of runs in a short average', async () => {
    await launchLinkedPhone();

    expect(
      await screen.findByLabelText('Progress. Average of last 3, 24 minutes 27 seconds'),
    ).toBeOnTheScreen();
  });
});
