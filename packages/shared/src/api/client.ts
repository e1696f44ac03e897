import { createHttp, type HttpOptions } from './http';
import { createAccountApi } from './resources/account';
import { createAthleteApi } from './resources/athletes';
import { createAuthApi } from './resources/auth';
import { createEventApi } from './resources/events';
import { createFollowApi } from './resources/follows';

export { REQUEST_TIMEOUT_MS, type FailedRequest } from './http';

export type ApiClient = ReturnType<typeof createApiClient>;

/** Request methods are named after the OpenAPI operation ids. Each rejects with an ApiError. */
export function createApiClient(options: HttpOptions) {
  const http = createHttp(options);
  return {
    cancelRequests: http.cancelRequests,
    ...createAuthApi(http),
    ...createAthleteApi(http),
    ...createEventApi(http),
    ...createFollowApi(http),
    ...createAccountApi(http),
  };
}
