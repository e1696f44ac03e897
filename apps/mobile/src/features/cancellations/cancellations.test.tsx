import { FakeProblem } from '@dev/fake-server';
import type { Cancellation } from '@saturday-five/shared';
import { buildCancellation } from '@saturday-five/shared/testing';
import { createLinkedPhone, NEXT_SATURDAY } from '@test/map-helpers';
import { press, screen, TEST_START_TIME } from '@test/test-phone';

import { describeProviderStatus } from '@/data';

const HOUR_MS = 3_600_000;
const KINGSTON = { eventId: '3', eventShortName: 'Kingston' };

async function createPhoneWithCancellations(...overrides: Partial<Cancellation>[]) {
  const phone = await createLinkedPhone();
  phone.server.state.cancellations = overrides.map((fields) =>
    buildCancellation({ date: NEXT_SATURDAY, ...fields }),
  );
  return phone;
}

const setClock = (hoursAfterStart: number) =>
  jest.setSystemTime(TEST_START_TIME.getTime() + hoursAfterStart * HOUR_MS);

describe('Home’s banner', () => {
  test('suggests the nearest 5k that is not cancelled', async () => {
    const phone = await createPhoneWithCancellations({}, KINGSTON);
    await phone.launch();

    expect(await screen.findByText('Weather · Try Richmond Park, 5.4 km away')).toBeOnTheScreen();
  });

  test('does not wait for the catalogue', async () => {
    const phone = await createPhoneWithCancellations({});
    phone.server.routes['GET /events'] = () => new Promise(() => {});
    await phone.launch();

    expect(screen.getByLabelText('Bushy Park is cancelled on Saturday. Weather')).toBeOnTheScreen();
  });

  test('ignores other events and dates beyond 7 days', async () => {
    const phone = await createPhoneWithCancellations(KINGSTON, { date: '2027-01-23' });
    await phone.launch();

    expect(screen.getByLabelText(/^Last result/)).toBeOnTheScreen();
    expect(screen.queryByText(/is cancelled/)).toBeNull();
  });

  test('says when its cached list may be out of date', async () => {
    const phone = await createPhoneWithCancellations({});
    await phone.launch();
    await phone.setOnline(false);
    setClock(7);
    await phone.launch();

    expect(screen.getByText(/^Weather.*May be out of date$/)).toBeOnTheScreen();
  });
});

describe('Cancellations', () => {
  test('lists the home event, then followed events, then the rest by country', async () => {
    const phone = await createPhoneWithCancellations(
      { eventId: '7', eventShortName: 'Albert', country: 'Australia', timeZone: 'Australia/Melbourne' },
      { eventId: '4', eventShortName: 'Winchester', reason: '' },
      KINGSTON,
      {},
    );
    phone.account.follows.push({
      athleteId: 'A300',
      nickname: 'Dad',
      isFamily: true,
      addedAt: new Date().toISOString(),
    });
    await phone.launch('/cancellations');

    const rows = await screen.findAllByRole('button', { name: /cancelled/ });
    expect(rows.map(({ props }) => props.accessibilityLabel)).toEqual([
      'Bushy Park, Your home event, cancelled Saturday 16 January, Weather',
      'Kingston, Home of Dad, cancelled Saturday 16 January, Weather',
      'Winchester, cancelled Saturday 16 January, No reason given',
      'Albert, cancelled Saturday 16 January, Weather',
    ]);
    expect(screen.getByText(/^4 events · Last checked \d\d:\d\d$/)).toBeOnTheScreen();
  });

  test('is reachable from Map when nothing is cancelled', async () => {
    const phone = await createPhoneWithCancellations();
    await phone.launch('/map');

    await press('Cancellations');

    expect(screen.getByText('Nothing is cancelled')).toBeOnTheScreen();
  });

  test('keeps its rows under a banner when the results website refuses', async () => {
    const phone = await createPhoneWithCancellations({});
    phone.server.state.providerStatus = 'refused';
    await phone.launch('/cancellations');

    expect(screen.getByText(describeProviderStatus('refused'))).toBeOnTheScreen();
    expect(screen.getByText('Bushy Park')).toBeOnTheScreen();
  });

  test('drops a past date from the cached list offline, and says that it may be out of date', async () => {
    const phone = await createPhoneWithCancellations({ date: '2027-01-12' }, KINGSTON);
    await phone.launch('/cancellations');
    await phone.setOnline(false);
    setClock(48);
    await phone.launch('/cancellations');

    expect(screen.getByText('Kingston')).toBeOnTheScreen();
    expect(screen.queryByText('Bushy Park')).toBeNull();
    expect(screen.getByText('This list may be out of date')).toBeOnTheScreen();
  });

  test.each([
    ['was never fetched', { cancellationsFetchedAt: null }],
    ['is over 6 hours old', { cancellationsFetchedAt: '2027-01-11T05:00:00Z' }],
    ['could not be refreshed', { providerStatus: 'unavailable' }],
  ])('an empty list that %s is not shown as no cancellations', async (_, stateChanges) => {
    const phone = await createPhoneWithCancellations();
    Object.assign(phone.server.state, stateChanges);
    await phone.launch('/cancellations');

    expect(screen.getByText('Couldn’t check cancellations')).toBeOnTheScreen();
    expect(screen.queryByText('Nothing is cancelled')).toBeNull();
  });

  test('a failed request is not shown as no cancellations', async () => {
    const phone = await createPhoneWithCancellations();
    phone.server.routes['GET /cancellations'] = () => {
      throw new FakeProblem(503, 'provider_refused');
    };
    await phone.launch('/cancellations');

    expect(screen.getByText('Couldn’t check cancellations')).toBeOnTheScreen();
  });
});
