import { ApiError } from '@saturday-five/shared';
import type { ErrorEvent } from '@sentry/react-native';
import { NativeModules } from 'react-native';

const PRIVATE_VALUES = ['Priya', 'A1234567', 'eyJhbGciOi.payload.signature', '51.410992', '-0.335791'];
const PRIVATE_TEXT = PRIVATE_VALUES.join(' ');

/** Stands in for the native SDK only, and offers private data wherever the real one can. */
const nativeSdk = {
  initNativeSdk: jest.fn(async () => true),
  captureEnvelope: jest.fn<Promise<boolean>, [string]>(async () => true),
  fetchNativeRelease: async () => ({ id: 'app.saturdayfive', version: '1.0.0', build: '1' }),
  fetchNativeSdkInfo: async () => null,
  fetchModules: async () => null,
  fetchNativeDeviceContexts: async () => ({
    user: { username: PRIVATE_TEXT },
    extra: { note: PRIVATE_TEXT },
    contexts: { device: { name: 'Priya’s iPhone', model: 'iPhone17,3' } },
    breadcrumbs: [{ type: 'http', data: { url: 'https://api.example/athletes/A1234567' } }],
  }),
  addBreadcrumb: jest.fn(),
  setContext: jest.fn(),
  disableNativeFramesTracking: jest.fn(),
};

// The SDK reads both when it is imported. A development build would ask Metro to symbolicate.
Object.assign(NativeModules, { RNSentry: nativeSdk });
Object.assign(globalThis, { __DEV__: false });
const Sentry = jest.requireActual<typeof import('@sentry/react-native')>('@sentry/react-native');
const { startCrashReporter } = jest.requireActual<typeof import('./crash-reporter')>('./crash-reporter');

const DSN = 'https://key@sentry.example/1';

// The SDK passes an unhandled error on to the previous handler, which would throw it.
ErrorUtils.setGlobalHandler(() => {});

beforeEach(() => void jest.clearAllMocks());

/** The bytes that the SDK hands to the native transport, and the event inside them. */
async function readSentEnvelope(): Promise<{ text: string; event: ErrorEvent }> {
  const base64 = await new Promise<string>((resolve) =>
    nativeSdk.captureEnvelope.mockImplementationOnce(async (envelope) => (resolve(envelope), true)),
  );
  const text = Buffer.from(base64, 'base64').toString();
  return { text, event: JSON.parse(text.split('\n')[2]!) };
}

test('without a DSN the SDK is not started', () => {
  startCrashReporter(undefined).reportError(new Error('Failed'));

  expect(Sentry.getClient()).toBeUndefined();
  expect(nativeSdk.initNativeSdk).not.toHaveBeenCalled();
});

test.each([
  ['an error that quotes them', new Error(PRIVATE_TEXT)],
  [
    'a message of several lines',
    new Error(`Failed\n${PRIVATE_TEXT}\n at Priya (https://x.example/A1234567)`),
  ],
  ['a cause', new Error('Failed', { cause: new Error(PRIVATE_TEXT) })],
  ['a property name', new TypeError("Cannot read property 'A1234567' of undefined")],
  ['a thrown object', { name: 'Priya', A1234567: PRIVATE_TEXT }],
  ['a thrown string', PRIVATE_TEXT],
])('no name, number, token or position is sent with %s', async (_description, error) => {
  const reporter = startCrashReporter(DSN);
  Sentry.addBreadcrumb({ category: 'console', message: PRIVATE_TEXT });
  reporter.recordFailedRequest({
    method: 'GET',
    path: '/athletes/A1234567/results',
    error: new ApiError('timeout', null),
  });

  reporter.reportError(error);
  const { text, event } = await readSentEnvelope();

  expect(event.exception?.values).not.toHaveLength(0);
  expect(PRIVATE_VALUES.filter((value) => text.includes(value))).toEqual([]);
});

test('an unhandled error is sent with its type, stack, device model and failed requests', async () => {
  const reporter = startCrashReporter(DSN);
  const error = new ApiError('service_unavailable', 503);
  const paths = ['/athletes/A7/results/A7_2027-01-09_1/activity-type', '/follows/A7', '/events/bushy'];
  paths.forEach((path) => reporter.recordFailedRequest({ method: 'PUT', path, error }));

  ErrorUtils.getGlobalHandler()(new TypeError("Cannot read property 'runDate' of undefined"), true);
  const { event } = await readSentEnvelope();

  expect(event).toMatchObject({ level: 'fatal', contexts: { device: { model: 'iPhone17,3' } } });
  const [exception] = event.exception!.values!;
  expect(exception).toMatchObject({
    type: 'TypeError',
    value: "Cannot read property 'runDate' of undefined",
  });
  expect(exception?.stacktrace?.frames).not.toHaveLength(0);
  expect(event.breadcrumbs?.map(({ data }) => data)).toEqual(
    ['/athletes/{id}/results/{id}/activity-type', '/follows/{id}', '/events/{id}'].map((url) => ({
      method: 'PUT',
      url,
      status_code: 503,
      reason: 'service_unavailable',
    })),
  );
});

test('the native SDK is told to keep no breadcrumbs, and is given none', () => {
  startCrashReporter(DSN);

  Sentry.addBreadcrumb({ category: 'xhr', data: { url: '/athletes/A1234567' } });

  expect(nativeSdk.initNativeSdk).toHaveBeenCalledWith(
    expect.objectContaining({ maxBreadcrumbs: 0, sendDefaultPii: false }),
  );
  expect(nativeSdk.addBreadcrumb).not.toHaveBeenCalled();
});
