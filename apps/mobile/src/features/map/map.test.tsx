import { DEFAULT_CAMERA } from '@saturday-five/shared';
import { buildCancellation, buildEvent, generateCatalogue } from '@saturday-five/shared/testing';
import { FakeProblem } from '@dev/fake-server';
import { FakeMapView } from '@test/fakes/FakeMapView';
import {
  BUSHY_PARK,
  createLinkedPhone,
  getCamera,
  listLabels,
  moveMap,
  NEXT_SATURDAY,
  WINCHESTER,
} from '@test/map-helpers';
import { advanceTime, press, screen } from '@test/test-phone';
import { focusManager } from '@tanstack/react-query';
import { act, fireEvent } from '@testing-library/react-native';
import maxBy from 'lodash/maxBy';
import { BackHandler, Platform } from 'react-native';

import type { MapMarker } from '@/services';

import { LOCATION_DOT_KEY } from './build-markers';

async function launchMap() {
  const phone = await createLinkedPhone(BUSHY_PARK);
  await phone.launch('/map');
  return phone;
}

const listRowNames = () => listLabels('event-row').map((label) => label.split(',')[0]);

afterEach(() => jest.restoreAllMocks());

describe('Nearest', () => {
  test('lists events by distance with the run count, best time and new letter', async () => {
    await launchMap();

    expect(listLabels('event-row', '5k events')).toEqual([
      'Bushy Park, 0.0 km away, Home event, 2 runs, best 24 minutes 5 seconds',
      'Kingston, 2.5 km away, Not done yet, new letter K',
      'Richmond Park, 5.4 km away, 1 run, best 24 minutes 5 seconds',
      'Winchester, 78 km away, Not done yet, new letter W',
    ]);
    expect(listLabels('event-row', 'Junior events')).toEqual([
      'Bushy juniors, junior event, 0.7 km away, Not done yet',
    ]);
  });

  test('uses miles when the setting says so', async () => {
    const phone = await createLinkedPhone(BUSHY_PARK);
    await phone.services.storage.setItem(
      'settings.v1',
      JSON.stringify({ distanceUnit: 'mi', appearance: 'system' }),
    );
    await phone.launch('/map');

    expect(screen.getByLabelText(/^Winchester, 48 mi away/)).toBeOnTheScreen();
  });

  test('works offline after a restart', async () => {
    const phone = await launchMap();
    await phone.setOnline(false);
    await phone.launch('/map');

    expect(listRowNames()).toContain('Winchester');
    expect(screen.getByLabelText(/^Pin: Bushy Park/)).toBeOnTheScreen();
  });

  test('says that cancellations could not be checked', async () => {
    const phone = await createLinkedPhone();
    phone.server.state.cancellationsFetchedAt = null;
    await phone.launch('/map');

    expect(screen.getByText('Couldn’t check cancellations')).toBeOnTheScreen();
  });

  test('recovers from a failed catalogue request with Retry', async () => {
    const phone = await createLinkedPhone();
    const listEvents = phone.server.routes['GET /events']!;
    phone.server.routes['GET /events'] = () => {
      throw new FakeProblem(503, 'service_unavailable');
    };
    await phone.launch('/map');
    expect(screen.getByText('Couldn’t load events')).toBeOnTheScreen();

    phone.server.routes['GET /events'] = listEvents;
    await press('Retry');

    expect(getCamera()).toMatchObject(BUSHY_PARK);
  });
});

test('without a location, a home event or results, the map shows the default region', async () => {
  const phone = await createLinkedPhone(undefined, 'A200');
  await phone.launch('/map');

  expect(getCamera()).toEqual(DEFAULT_CAMERA);
  expect(listRowNames()).toHaveLength(5);
});

test('with 3,045 events, at most 150 markers and 10 rows of each series are mounted', async () => {
  const phone = await createLinkedPhone(BUSHY_PARK);
  phone.server.state.events = generateCatalogue();
  await phone.launch('/map');

  const markerCounts = [];
  for (const zoom of [1, 4, 7, 8, 9, 11, 14]) {
    await moveMap({ lat: 52, lng: -1, zoom });
    markerCounts.push(screen.queryAllByTestId('marker').length);
  }

  expect(Math.max(...markerCounts)).toBeLessThanOrEqual(150);
  expect(Math.max(...markerCounts)).toBeGreaterThan(75);
  expect(listRowNames()).toHaveLength(20);
});

test('the passing minutes do not rebuild the markers', async () => {
  await launchMap();
  const getLastMarker = () => screen.UNSAFE_getByType(FakeMapView).props.markers.at(-1);
  const marker = getLastMarker();

  jest.setSystemTime(Date.now() + 2 * 60_000);
  act(() => focusManager.onFocus());
  await advanceTime();

  expect(getLastMarker() === marker).toBe(true);
});

describe('filters', () => {
  test.each([
    [['5k'], ['Bushy Park', 'Kingston', 'Richmond Park', 'Winchester']],
    [['Junior'], ['Bushy juniors']],
    [['Not done yet'], ['Kingston', 'Winchester', 'Bushy juniors']],
    [['New letter'], ['Kingston', 'Winchester']],
  ])('%j keeps the rows and pins of %j', async (labels, expectedNames) => {
    await launchMap();
    for (const label of labels) await press(label, 'checkbox');

    expect(listRowNames()).toEqual(expectedNames);
    expect(screen.queryByLabelText(/^Pin: Bushy Park/) !== null).toBe(expectedNames.includes('Bushy Park'));
  });

  test('that match nothing can be cleared', async () => {
    await launchMap();
    await press('Junior', 'checkbox');
    await press('New letter', 'checkbox');

    await press('Clear filters');

    expect(listRowNames()).toHaveLength(5);
  });
});

describe('selection', () => {
  test('a row moves the map to its pin', async () => {
    await launchMap();

    await press(/^Winchester/);

    expect(getCamera()).toMatchObject(WINCHESTER);
    expect(screen.getByLabelText(/^Pin: Winchester/)).toBeOnTheScreen();
  });

  test('a pin selects its row and leads to Event Detail', async () => {
    await launchMap();

    await press(/^Pin: Richmond Park/);
    expect(screen.getByRole('button', { name: /^Richmond Park/ })).toBeSelected();

    await press('Event details');
    expect(screen.getByRole('heading', { name: 'Richmond Park' })).toBeOnTheScreen();
  });

  test('a cluster names its cancellations and zooms in when pressed', async () => {
    const phone = await createLinkedPhone();
    phone.server.state.cancellations = [buildCancellation({ date: NEXT_SATURDAY, eventId: '3' })];
    await phone.launch('/map');
    await moveMap({ ...BUSHY_PARK, zoom: 8 });

    await press('4 events around Bushy Park, 1 cancelled');

    expect(screen.getByLabelText(/^Pin: Kingston, cancelled/)).toBeOnTheScreen();
  });

  test('a junior event in the same park as the home event has a pin of its own', async () => {
    const phone = await createLinkedPhone();
    phone.server.state.events.push(
      buildEvent({ id: '6', shortName: 'Park juniors', isJunior: true, ...BUSHY_PARK }),
    );
    await phone.launch('/map');
    await moveMap({ ...BUSHY_PARK, zoom: 15 });

    const markers: MapMarker[] = screen.UNSAFE_getByType(FakeMapView).props.markers;
    const parkPins = markers.filter(({ label }) => /^Pin: (Bushy Park|Park juniors)/.test(label ?? ''));

    expect(new Set(parkPins.map(({ lng }) => lng)).size).toBe(2);
  });

  test('the location dot lies above every pin', async () => {
    await launchMap();
    await press(/^Pin: Bushy Park/);

    const markers: MapMarker[] = screen.UNSAFE_getByType(FakeMapView).props.markers;

    expect(maxBy(markers, 'zIndex')?.key).toBe(LOCATION_DOT_KEY);
  });

  test('a press on the location dot selects the pin under it', async () => {
    await launchMap();

    fireEvent.press(screen.getByTestId('location-dot'));
    await advanceTime();

    expect(screen.getByTestId('selected-event')).toHaveTextContent(/^Bushy Park/);
  });

  test('moving the sheet logs no warning', async () => {
    await launchMap();
    const warn = jest.spyOn(console, 'warn');

    await press(/^Nearest\./);

    expect(warn).not.toHaveBeenCalled();
  });

  test('Android’s back button lowers the sheet and then clears the selection', async () => {
    await launchMap();
    jest.replaceProperty(Platform, 'OS', 'android');
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    async function pressBack() {
      act(() => void addListener.mock.lastCall?.[1]({} as never));
      await advanceTime();
    }
    await press(/^Kingston/);
    await press(/^Nearest\./);

    await pressBack();
    expect(screen.getByRole('button', { name: /^Nearest\./ })).toBeCollapsed();
    expect(screen.getByTestId('selected-event')).toBeOnTheScreen();

    await pressBack();
    expect(screen.queryByTestId('selected-event')).toBeNull();
  });
});
