import { FakeProblem } from '@dev/fake-server';
import { buildResult } from '@saturday-five/shared/testing';
import {
  addAthlete,
  addFollow,
  buildServerResults,
  countRequests,
  createFollowingPhone,
  launchFollowingPhone,
  listFollowedIds,
} from '@test/friend-fixtures';
import { advanceTime, press, screen, typeText } from '@test/test-phone';
import { fireEvent, within } from 'expo-router/testing-library';

const getRow = (name: RegExp) => screen.getByRole('button', { name });
const queryRow = (name: RegExp) => screen.queryByRole('button', { name });

async function submitNumber(text: string) {
  await typeText('Athlete number', text);
  await press('Follow');
}

async function swipeRow(name: RegExp) {
  fireEvent(getRow(name), 'swipeableOpen');
  await advanceTime();
}

describe('the list', () => {
  test('groups the user and their friends by the latest event day', async () => {
    const phone = await createFollowingPhone(['A400', 'A700', 'A300']);
    const juniorResult = buildResult({ athleteId: 'A700', runDate: '2027-01-03', isJunior: true });
    addAthlete(phone.server, { id: 'A700', firstName: 'Jo', lastNameInitial: 'M' }, [juniorResult]);
    await phone.launch('/friends');

    expect(screen.getByTestId('friend-list')).toHaveTextContent(
      /Saturday 9 January.*Sam O.*Kingston · 2\sruns22:41.*You.*24:05Earlier.*Jo M.*Junior 2k.*3\sJan.*No results yet.*Priya S/,
    );
    expect(screen.getByText('Following 3')).toBeOnTheScreen();
  });

  test('marks a PB and a milestone, each only where the latest result earned it', async () => {
    const phone = await createFollowingPhone(['A300', 'A500']);
    addAthlete(phone.server, { id: 'A500', firstName: 'Hannah' }, buildServerResults('A500', 25));
    await phone.launch('/friends');

    expect(within(getRow(/^Sam O.*personal best/)).getByText('PB')).toBeOnTheScreen();
    expect(within(getRow(/^Hannah.*milestone/)).getByText('25')).toBeOnTheScreen();
    expect(within(getRow(/^You, /)).queryByText('PB')).toBeNull();
  });

  test('mounts only the rows in view of 100 follows', async () => {
    const phone = await createFollowingPhone();
    for (let number = 1000; number < 1100; number++) {
      addAthlete(phone.server, { id: `A${number}` }, buildServerResults(`A${number}`, 1));
      addFollow(phone.account, `A${number}`);
    }
    await phone.launch('/friends');

    expect(screen.getByText('Following 100')).toBeOnTheScreen();
    expect(screen.getAllByTestId('friend-row').length).toBeLessThan(30);
  });

  test('links to Compare with the runs together', async () => {
    await launchFollowingPhone(['A300']);
    await press('Compare: You and Sam O, 1 run together');

    expect(screen).toHavePathnameWithParams('/compare?first=A100&second=A300');
  });

  test('shows a failed load, and recovers on Retry', async () => {
    const phone = await createFollowingPhone(['A300']);
    phone.server.isReachable = false;
    await phone.launch('/friends');
    expect(screen.getByText('Couldn’t load friends')).toBeOnTheScreen();

    phone.server.isReachable = true;
    await press('Retry');
    expect(getRow(/^Sam O/)).toBeOnTheScreen();
  });

  test('keeps its rows under a banner when a refresh fails', async () => {
    const phone = await launchFollowingPhone(['A300']);
    phone.server.isReachable = false;
    jest.setSystemTime(Date.now() + 2 * 3_600_000);
    await phone.launch('/friends');

    expect(screen.getByText('Results may be out of date')).toBeOnTheScreen();
    expect(getRow(/^Sam O/)).toBeOnTheScreen();
  });
});

describe('adding', () => {
  test('follows a typed number with a nickname, as family', async () => {
    const { account } = await launchFollowingPhone();
    await press('Add your first friend');
    await typeText('Nickname', ' Dad ');
    fireEvent(screen.getByRole('switch', { name: 'Family' }), 'valueChange', true);
    await submitNumber(' a0300');

    expect(getRow(/^Dad, family, 22 minutes 41 seconds/)).toBeOnTheScreen();
    expect(account.follows).toMatchObject([{ athleteId: 'A300', nickname: 'Dad', isFamily: true }]);
  });

  test('follows a scanned number', async () => {
    const { account } = await launchFollowingPhone();
    await press('Add friend');
    await press('Scan barcode');
    fireEvent(screen.getByTestId('camera'), 'scan', '300');
    await advanceTime();
    await press('Follow');

    expect(account.follows).toMatchObject([{ athleteId: 'A300', nickname: null }]);
  });

  test('sends no request for a malformed number', async () => {
    const { server } = await launchFollowingPhone([], '/add-friend');
    await submitNumber('300');

    expect(screen.getByText(/letter A followed by 1 to 9 digits/)).toBeOnTheScreen();
    expect(countRequests(server, 'POST /follows')).toBe(0);
  });

  test.each([
    ['A999', 'No athlete found'],
    ['A100', /your own number/],
  ])('rejects %s and keeps the typed text', async (athleteId, message) => {
    await launchFollowingPhone([], '/add-friend');
    await submitNumber(athleteId);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText('Athlete number')).toHaveDisplayValue(athleteId);
  });

  test('names the limit of 100', async () => {
    const { server } = await launchFollowingPhone([], '/add-friend');
    server.routes['POST /follows'] = () => Promise.reject(new FakeProblem(422, 'follow_limit_reached'));
    await submitNumber('A300');

    expect(screen.getByText(/100 people, which is the limit/)).toBeOnTheScreen();
  });

  test('offers to follow a number that the results website refuses to check', async () => {
    const { server, account } = await launchFollowingPhone();
    server.state.providerStatus = 'refused';
    await press('Add friend');
    await submitNumber('A777');
    expect(account.follows).toEqual([]);

    await press('Follow anyway');
    expect(getRow(/^A777, Results aren’t available yet/)).toBeOnTheScreen();
  });
});

describe('removing', () => {
  test('a swipe removes the friend, and Undo restores the nickname and family mark', async () => {
    const phone = await createFollowingPhone();
    addFollow(phone.account, 'A300', { nickname: 'Dad', isFamily: true });
    await phone.launch('/friends');

    await swipeRow(/^Dad/);
    expect(queryRow(/^Dad/)).toBeNull();
    expect(phone.account.follows).toEqual([]);

    await press('Undo');
    expect(getRow(/^Dad, family/)).toBeOnTheScreen();
    expect(phone.account.follows).toMatchObject([{ athleteId: 'A300', nickname: 'Dad', isFamily: true }]);
  });

  test('screen readers have a Remove action on friends only', async () => {
    const { account } = await launchFollowingPhone(['A300', 'A400']);
    expect(getRow(/^You, /).props.accessibilityActions).toBeUndefined();

    fireEvent(getRow(/^Sam O/), 'accessibilityAction', { nativeEvent: { actionName: 'remove' } });
    await advanceTime();
    expect(listFollowedIds(account)).toEqual(['A400']);
  });

  test('the row goes before the server answers', async () => {
    const { server } = await launchFollowingPhone(['A300', 'A400']);
    server.routes['DELETE /follows/:id'] = () => new Promise(() => {});
    await swipeRow(/^Sam O/);

    expect(queryRow(/^Sam O/)).toBeNull();
  });

  test('a failed removal says so and keeps the row', async () => {
    const phone = await launchFollowingPhone(['A300']);
    await phone.setOnline(false);
    await swipeRow(/^Sam O/);

    expect(screen.getByText(/^Couldn’t remove Sam O/)).toBeOnTheScreen();
    expect(getRow(/^Sam O/)).toBeOnTheScreen();
  });
});
