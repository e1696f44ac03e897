import type { FailedRequest } from '@saturday-five/shared';
import type { Breadcrumb, ErrorEvent, Exception } from '@sentry/react-native';
import pick from 'lodash/pick';

const EVENT_FIELDS = [
  'event_id',
  'timestamp',
  'level',
  'platform',
  'environment',
  'release',
  'dist',
  'sdk',
  'debug_meta',
  'contexts.app.app_version',
  'contexts.app.in_foreground',
  'contexts.device.manufacturer',
  'contexts.device.model',
  'contexts.os.name',
  'contexts.os.version',
  'contexts.react_native_context.js_engine',
  'contexts.react_native_context.hermes_debug_info',
  'contexts.react_native_context.react_native_version',
];

/** Any other message could quote a value, and no pattern can recognise a name. */
const DATA_FREE_MESSAGES = [
  /^API request failed: code=[a-z_]+ status=\w+$/,
  /^Cannot (read|set) property '[a-z][A-Za-z]*' of (undefined|null)$/,
  /^Property '\w+' doesn't exist$/,
  /^(undefined|null) is not a function$/,
  /^Maximum call stack size exceeded[a-z ()]*$/,
];

function scrubException({ type, value = '', mechanism, stacktrace }: Exception): Exception {
  return {
    type,
    value: DATA_FREE_MESSAGES.some((pattern) => pattern.test(value)) ? value : '[Filtered]',
    mechanism,
    // The stack parser can mistake a line of the message for a frame, which then has no line number.
    stacktrace: { frames: stacktrace?.frames?.filter(({ lineno }) => lineno !== undefined) },
  };
}

/** Rebuilds `event` from an allowlist, so that a field added by a later SDK is left out too. */
export function scrubEvent(event: ErrorEvent, breadcrumbs: Breadcrumb[]): ErrorEvent {
  return {
    ...pick(event, EVENT_FIELDS),
    type: undefined,
    exception: { values: event.exception?.values?.map(scrubException) },
    breadcrumbs,
  };
}

export function toBreadcrumb({ method, path, error }: FailedRequest): Breadcrumb {
  return {
    type: 'http',
    category: 'api',
    level: 'warning',
    timestamp: Date.now() / 1000,
    data: {
      method,
      url: path.replace(/\/(athletes|results|follows|events)\/[^/]+/g, '/$1/{id}'),
      status_code: error.status,
      reason: error.code,
    },
  };
}
