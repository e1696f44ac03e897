import { captureException, init, type Breadcrumb } from '@sentry/react-native';

import type { CrashReporter } from '../crash-reporter';
import { scrubEvent, toBreadcrumb } from './crash-event';

const MAX_BREADCRUMB_COUNT = 20;

/** Without `dsn` the SDK is not started, and captureException does nothing. */
export function startCrashReporter(dsn: string | undefined): CrashReporter {
  let breadcrumbs: Breadcrumb[] = [];

  if (dsn) {
    init({
      dsn,
      sendDefaultPii: false,
      enableAutoSessionTracking: false,
      // The native SDKs record request URLs and control labels, and their crash reports bypass beforeSend.
      // This is the one option that turns those breadcrumbs off on both platforms.
      maxBreadcrumbs: 0,
      beforeSend: (event) => scrubEvent(event, breadcrumbs),
    });
  }

  return {
    reportError: (error) => void captureException(error),
    recordFailedRequest(request) {
      breadcrumbs = [...breadcrumbs, toBreadcrumb(request)].slice(-MAX_BREADCRUMB_COUNT);
    },
  };
}
