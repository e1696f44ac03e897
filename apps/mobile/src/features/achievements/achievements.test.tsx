import { FakeProblem } from '@dev/fake-server';
import { buildEvent, buildWeeklyResults } from '@saturday-five/shared/testing';
import { launchWithResults } from '@test/result-helpers';
import { advanceTime, createTestPhone, launchLinkedPhone, press, pressTab, screen } from '@test/test-phone';

describe('Alphabet', () => {
  test('a filled letter shows its earliest result, and a letter without events is left out', async () => {
    await launchLinkedPhone('/achievements');
    expect(await screen.findByLabelText(/^Alphabet: 2 of 4 letters, 50%/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Letter B/)).toHaveTextContent('BBushy Park26 Dec 26');
    expect(screen.getByLabelText(/^Letter X, unavailable/)).toBeOnTheScreen();
  });

  test('a filled letter’s sheet lists its results and opens one', async () => {
    await launchLinkedPhone('/achievements');
    await press(/^Letter B/);
    expect(screen.getByText('Matched 1 more time')).toBeOnTheScreen();

    await press(/^Bushy Park, Saturday 26 December 2026/);
    expect(screen).toHavePathname('/athletes/A100/results/2026-12-26_1');
  });

  test('a long sheet shows more results on request', async () => {
    await launchWithResults(buildWeeklyResults(10), '/achievements');
    await press(/^Letter B/);
    await press(/^Show 5 more/);
    expect(screen.getAllByTestId('result-row')).toHaveLength(10);
  });

  test('a missing letter lists events by distance from the home event, without a location prompt', async () => {
    const phone = await launchLinkedPhone('/achievements');
    await press(/^Letter W, not yet/);
    expect(screen.getByText(/from your home event/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Winchester, 78 km/ })).toBeOnTheScreen();
    expect(phone.services.location.permission.status).toBe('undetermined');
  });

  test('with location already granted, distances are from the device', async () => {
    const phone = createTestPhone();
    phone.services.location.permission.status = 'granted';
    phone.services.location.moveTo({ lat: 51.06, lng: -1.310849 });
    await phone.link();
    await phone.launch('/achievements');
    expect(await screen.findByText('Nearest new letter: W, 1.0 km')).toBeOnTheScreen();
  });

  test('without a position, a missing letter still lists events', async () => {
    await launchLinkedPhone('/achievements', 'A200');
    await press('Letter W, not yet');
    expect(screen.getByRole('button', { name: 'Winchester, United Kingdom' })).toBeOnTheScreen();
  });

  test('the completed state has the date of the last letter', async () => {
    const phone = createTestPhone();
    phone.server.state.events = [buildEvent()];
    await phone.link();
    await phone.launch('/achievements');
    expect(
      await screen.findByLabelText(
        'Alphabet complete: 2 of 2 letters, 100%. Finished on 9 Jan 2027 at Richmond Park',
      ),
    ).toBeOnTheScreen();
  });

  test('without the catalogue the grid still draws, and a retry corrects the total', async () => {
    const phone = createTestPhone();
    const { routes } = phone.server;
    const listEvents = routes['GET /events']!;
    routes['GET /events'] = () => Promise.reject(new FakeProblem(500, 'internal_error'));
    await phone.link();
    await phone.launch('/achievements');
    expect(await screen.findByText('2 of 26 letters')).toBeOnTheScreen();

    routes['GET /events'] = listEvents;
    await press(/^Couldn’t load the list of events/);
    expect(await screen.findByText('2 of 4 letters')).toBeOnTheScreen();
  });

  test('a friend’s missing letters are not buttons and have no distances', async () => {
    await launchLinkedPhone('/athletes/A300');
    await pressTab('Achievements');
    expect(await screen.findByLabelText('Letter W, not yet')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Letter W/ })).toBeNull();
  });
});

describe('Stopwatch Bingo', () => {
  const buildSeconds = (count: number) =>
    buildWeeklyResults(Array.from({ length: count }, (_, index) => ({ timeSeconds: 1500 + index })));

  test('highlights the newest cell and lists the missing seconds with the runs left', async () => {
    await launchWithResults(buildSeconds(58), '/achievements?view=bingo');
    expect(await screen.findByLabelText(/newest$/)).toHaveTextContent('57');
    expect(screen.getByLabelText('2 seconds still missing, 58, 59')).toBeOnTheScreen();
    expect(screen.getByText('About 90 runs to go')).toBeOnTheScreen();
  });

  test('the completed state has the date of the 60th second and no estimate', async () => {
    await launchWithResults(buildSeconds(61), '/achievements?view=bingo');
    expect(
      await screen.findByLabelText(/^Bingo complete: 60\/60 seconds, 100%. Finished on 2 Jan 2027/),
    ).toBeOnTheScreen();
    expect(screen.queryByText(/runs to go/)).toBeNull();
  });

  test('a filled cell opens its source result', async () => {
    await launchLinkedPhone('/achievements?view=bingo');
    await press(/^Second 10, filled/);
    expect(screen.getByTestId('result-row')).toHaveTextContent(/25:10/);
  });
});

describe('Milestones', () => {
  test('a volunteer without results has the volunteer 25 badge', async () => {
    await launchWithResults([], '/achievements?view=milestones', { athlete: { volunteerCount: 25 } });
    expect(await screen.findByLabelText('25 volunteer days badge, achieved')).toBeOnTheScreen();
  });

  test('junior comes first for a junior athlete', async () => {
    await launchWithResults([], '/achievements?view=milestones', { athlete: { isJunior: true } });
    expect((await screen.findAllByLabelText(/Next target/))[0]).toHaveTextContent(/Junior 2kNext target 11/);
  });

  test('beyond the last threshold the card says when it was reached', async () => {
    await launchWithResults(buildWeeklyResults(1001), '/achievements?view=milestones');
    expect(
      await screen.findByLabelText('1,001 runs. Every milestone reached. Completed on 2 Jan 2027'),
    ).toBeOnTheScreen();
  });

  test('the walk card says how to add a walk', async () => {
    await launchLinkedPhone('/achievements?view=milestones');
    expect(await screen.findByText('Open a result to mark it as a walk')).toBeOnTheScreen();
  });

  test('a friend’s walk card says why it is empty', async () => {
    await launchWithResults([], '/athletes/A300', { followedIds: ['A300'] });
    await pressTab('Achievements');
    await pressTab('Milestones');
    expect(await screen.findByText('Only they can see which were walks')).toBeOnTheScreen();
  });

  test('a medal opens the result that reached it', async () => {
    await launchWithResults(buildWeeklyResults(26), '/achievements?view=milestones');
    await press(/^25 runs badge/);
    expect(screen).toHavePathname('/athletes/A100/results/2027-01-02_1');
  });
});

describe('Home', () => {
  test.each([
    ['a regular', 87, {}, '13 runs to your 100. On course for early April'],
    ['a new athlete', 0, {}, '25 runs to your first medal. Every 5k finish counts'],
    [
      'a new junior',
      0,
      { isJunior: true },
      '11 junior runs to your first medal. Every junior 2k finish counts',
    ],
    ['a volunteer', 0, { volunteerCount: 49 }, '1 volunteer day to your 50. Every day of helping counts'],
  ])('the milestone card of %s', async (_, resultCount, athlete, expectedText) => {
    await launchWithResults(buildWeeklyResults(resultCount), '/', { athlete });
    expect(await screen.findByLabelText(`Next milestone: ${expectedText}`)).toBeOnTheScreen();
  });

  test('the Alphabet tile draws before the catalogue is requested, then gains its total', async () => {
    const phone = await launchLinkedPhone();
    expect(screen.getByLabelText('Alphabet: 2')).toBeOnTheScreen();
    expect(phone.server.requests).not.toContain('GET /events');

    await advanceTime(1000);
    expect(await screen.findByLabelText('Alphabet: 2 of 4')).toBeOnTheScreen();
  });

  test('a tile opens its challenge, also after another view was chosen', async () => {
    await launchLinkedPhone();
    await press('Stopwatch Bingo: 2 of 60');
    await pressTab('Milestones');
    await pressTab('Home');
    await press('Stopwatch Bingo: 2 of 60');
    expect(screen.getByText('2/60 seconds')).toBeOnTheScreen();
  });
});
