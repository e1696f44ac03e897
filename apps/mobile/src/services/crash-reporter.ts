import type { FailedRequest } from '@saturday-five/shared';

export interface CrashReporter {
  /** For an error that the app caught. Unhandled errors are reported without a call. */
  reportError(error: unknown): void;
  /** Adds a breadcrumb to later reports. */
  recordFailedRequest(request: FailedRequest): void;
}
