import { FakeProblem } from '@dev/fake-server';
import { buildResult } from '@saturday-five/shared/testing';
import { addAthlete, addFollow } from '@test/friend-fixtures';
import {
  advanceTime,
  createLinkedPhone,
  createTestPhone,
  launchLinkedPhone,
  press,
  screen,
  typeText,
} from '@test/test-phone';
import { act, fireEvent } from '@testing-library/react-native';
import { router } from 'expo-router';

import { RECENT_IMPORT_AGE_MS } from './recent-imports';
import { MAX_PAGE_BYTE_COUNT } from './use-import';

const UPLOAD = 'POST /athletes/A100/imports';

const getBrowser = () => screen.getByTestId('page-browser');
const getAlert = () => screen.getByRole('alert', { name: /^Couldn’t import/ });

async function openLoadedPage() {
  await press('Open results page');
  fireEvent(getBrowser(), 'progress', 1);
}

describe('the browser', () => {
  test('opens only on request, and its page is read only on the Import tap', async () => {
    const { server, services } = await launchLinkedPhone('/import');
    expect(screen.queryByTestId('page-browser')).toBeNull();

    await openLoadedPage();
    expect(getBrowser()).toHaveProp('initialUrl', 'https://www.parkrun.org.uk/parkrunner/100/all/');
    expect(services.PageBrowser.readHtml).not.toHaveBeenCalled();
    await press('Import');

    expect(screen.getByText('3 results imported')).toBeOnTheScreen();
    expect(server.requests).toContain(UPLOAD);
    expect(services.pageFiles.state.temporaryFileCount).toBe(0);
  });

  test('cannot import a page that has only started to load', async () => {
    await launchLinkedPhone('/import');

    await press('Open results page');
    fireEvent(getBrowser(), 'progress', 0.1);

    expect(screen.getByRole('progressbar', { name: 'Loading the page' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Import' })).toBeDisabled();
  });

  test('offers Retry when the page fails to load', async () => {
    await launchLinkedPhone('/import');
    await press('Open results page');

    fireEvent(getBrowser(), 'failure');
    expect(screen.getByText('Couldn’t open the page')).toBeOnTheScreen();
    await press('Retry');

    expect(getBrowser()).toBeOnTheScreen();
  });

  test('stays open with the cause when the page cannot be read', async () => {
    const { services } = await launchLinkedPhone('/import');
    services.PageBrowser.readHtml.mockRejectedValue(new Error('timeout'));
    await openLoadedPage();

    await press('Import');

    expect(getAlert()).toHaveTextContent(/We couldn’t read the page/);
    expect(getBrowser()).toBeOnTheScreen();
  });

  test('takes the back action: through its history first, then to the instructions', async () => {
    const { services } = await launchLinkedPhone('/settings');
    await press('Import my results');
    await openLoadedPage();

    fireEvent(getBrowser(), 'navigate', { url: 'https://results.example/', canGoBack: true });
    act(() => router.back());
    expect(services.PageBrowser.goBack).toHaveBeenCalledTimes(1);

    fireEvent(getBrowser(), 'navigate', { url: 'https://results.example/', canGoBack: false });
    act(() => router.back());
    expect(screen.getByRole('button', { name: 'Open results page' })).toBeOnTheScreen();
  });
});

describe('a saved page', () => {
  test('fills Results for a user whom the results website refused', async () => {
    const { launch, server } = createTestPhone();
    server.state.providerStatus = 'refused';
    await launch();
    await typeText('Athlete number', 'A777');
    await press('Continue');
    await press('Import my results');
    server.state.results.push(buildResult({ athleteId: 'A777' }));

    await press('Choose a saved page');
    await press('See results');

    expect(await screen.findAllByTestId('result-row')).toHaveLength(1);
  });

  test.each([
    { byteCount: MAX_PAGE_BYTE_COUNT + 1, expectedText: /over 5 MB/ },
    { byteCount: 0, expectedText: /That file is empty/ },
  ])('of $byteCount bytes is refused before any upload', async ({ byteCount, expectedText }) => {
    const { server, services } = await launchLinkedPhone('/import');
    services.pageFiles.state.pickedByteCount = byteCount;

    await press('Choose a saved page');

    expect(getAlert()).toHaveTextContent(expectedText);
    expect(server.requests).not.toContain(UPLOAD);
    expect(services.pageFiles.state.temporaryFileCount).toBe(0);
  });

  test('of exactly 5 MB is uploaded', async () => {
    const { server, services } = await launchLinkedPhone('/import');
    services.pageFiles.state.pickedByteCount = MAX_PAGE_BYTE_COUNT;

    await press('Choose a saved page');

    expect(server.requests).toContain(UPLOAD);
  });

  test.each([
    ['import_wrong_page', /isn’t the page with all/],
    ['import_wrong_athlete', /different athlete number/],
    ['import_incomplete', /Some results are missing/],
    ['import_ambiguous_dates', /days from months/],
    ['storage_unavailable', /Nothing has changed/],
  ] as const)('that the server refuses with %s shows the cause', async (code, expectedText) => {
    const { server, services } = await launchLinkedPhone('/import');
    server.routes['POST /athletes/:id/imports'] = () => {
      throw new FakeProblem(422, code);
    };

    await press('Choose a saved page');

    expect(getAlert()).toHaveTextContent(expectedText);
    expect(services.pageFiles.state.temporaryFileCount).toBe(0);
  });

  test('that is older than the stored history is not announced as imported', async () => {
    const { server } = await launchLinkedPhone('/import');
    server.routes['POST /athletes/:id/imports'] = () => ({ resultCount: 2 });

    await press('Choose a saved page');

    expect(screen.getByText('That page has 2 results, so we’ve kept the 3 we had.')).toBeOnTheScreen();
  });

  test('is not an error when the user closes the picker', async () => {
    const { server, services } = await launchLinkedPhone('/import');
    services.pageFiles.state.pickedByteCount = null;

    await press('Choose a saved page');

    expect(screen.queryByRole('alert')).toBeNull();
    expect(server.requests).not.toContain(UPLOAD);
  });

  test('can be imported for a family member', async () => {
    const phone = createTestPhone();
    const account = await phone.link();
    account.follows = [
      { athleteId: 'A300', nickname: 'Dad', isFamily: true, addedAt: '2027-01-01T12:00:00Z' },
    ];
    await phone.launch('/import');
    await press('Dad', 'checkbox');
    phone.server.state.results.push(
      buildResult({ athleteId: 'A300', runDate: '2027-01-10', timeSeconds: 1577 }),
    );

    await press('Choose a saved page');
    await press('See results');
    await advanceTime();

    expect(phone.server.requests).toContain('POST /athletes/A300/imports');
    expect(screen.getAllByText('26:17')).not.toHaveLength(0);
  });
});

describe('a profile whose results the provider refuses', () => {
  async function openProfile(isFamily: boolean) {
    const phone = await createLinkedPhone();
    phone.server.state.providerStatus = 'refused';
    addAthlete(phone.server, { id: 'A700', lastSyncedAt: null }, [buildResult({ athleteId: 'A700' })]);
    addFollow(phone.account, 'A700', { isFamily });
    await phone.launch('/athletes/A700');
  }

  test('offers the import of a family member, which returns to the profile', async () => {
    await openProfile(true);

    await press('Import their results');
    await press('Choose a saved page');
    await press('See results');

    expect(screen).toHavePathname('/athletes/A700');
    expect(screen.getByLabelText(/^Last result/)).toBeOnTheScreen();
  });

  test('offers no import for a friend', async () => {
    await openProfile(false);
    expect(screen.getByText('Couldn’t load results')).toBeOnTheScreen();
    expect(screen.queryByText(/^Import/)).toBeNull();
  });
});

test.each([
  [60_000, 0],
  [RECENT_IMPORT_AGE_MS + 60_000, 1],
])('%i ms after an import, a refusing provider causes %i banners', async (ageMs, expectedCount) => {
  const phone = await createLinkedPhone();
  phone.server.state.providerStatus = 'refused';
  await phone.launch('/import');
  await press('Choose a saved page');

  jest.setSystemTime(Date.now() + ageMs);
  await phone.launch();

  expect(screen.queryAllByText('Results may be out of date')).toHaveLength(expectedCount);
});
