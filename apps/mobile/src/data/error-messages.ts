import { ApiError, type ApiErrorCode, type ProviderStatus } from '@saturday-five/shared';

const UNEXPECTED_ERROR = 'Something went wrong. Please try again.';
const SERVER_ERROR = 'Our server is having trouble. Try again in a moment.';

const MESSAGES: Record<ApiErrorCode, string> = {
  network: 'We can’t reach the server. Check your connection.',
  timeout: 'The server took too long to answer.',
  cancelled: 'You signed out before that finished.',
  invalid_response:
    'We got an answer we didn’t expect. If you’re on public Wi-Fi, you may need to sign in to it.',
  internal_error: SERVER_ERROR,
  service_unavailable: SERVER_ERROR,
  invalid_request: 'That wasn’t accepted. Check what you entered.',
  method_not_allowed: UNEXPECTED_ERROR,
  unauthorized: 'Your session has ended. Link your number again.',
  forbidden: 'You can only do that for your own results.',
  not_found: 'We couldn’t find that. It may have been removed.',
  rate_limited: 'Too many tries. Wait a few minutes, then try again.',
  payload_too_large: 'That file is over 5 MB. Save the page as “HTML only” and try again.',
  athlete_not_found: 'No athlete found',
  provider_refused: 'The results website isn’t letting us fetch results right now.',
  provider_unavailable: 'We can’t reach the results website right now.',
  already_following: 'Already following',
  self_follow: 'That’s your own number. You’re always in your list.',
  follow_limit_reached: 'You’re following 100 people, which is the limit. Remove someone first.',
  invalid_code: 'That code is wrong, already used or expired.',
  mail_not_configured: 'Email isn’t available right now.',
  mail_unavailable: 'We couldn’t send the email. Try again in a moment.',
  import_wrong_page:
    'That isn’t the page with all your results. Open “View stats for all parkruns” and try again.',
  import_wrong_athlete: 'That page belongs to a different athlete number.',
  import_incomplete: 'Some results are missing from that page. Let it finish loading, then try again.',
  import_ambiguous_dates:
    'We can’t tell days from months in that page’s dates. Save it as “HTML only”, or from the UK website.',
  storage_unavailable: 'Our server couldn’t store the page. Nothing has changed; try again later.',
};

/** The cause of `error` in the user's words. */
export function describeError(error: unknown): string {
  return error instanceof ApiError ? MESSAGES[error.code] : UNEXPECTED_ERROR;
}

export function describeProviderStatus(status: ProviderStatus): string {
  return MESSAGES[status === 'refused' ? 'provider_refused' : 'provider_unavailable'];
}
