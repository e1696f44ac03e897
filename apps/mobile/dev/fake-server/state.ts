import type {
  Athlete,
  Cancellation,
  Event,
  Follow,
  Notification,
  ProblemCode,
  Profile,
  ProviderStatus,
  Result,
} from '@saturday-five/shared';

export interface FakeAccount {
  profile: Profile;
  deviceKeys: string[];
  follows: Pick<Follow, 'athleteId' | 'nickname' | 'isFamily' | 'addedAt'>[];
  notifications: Notification[];
  /** The unused device code, if any. */
  deviceCode?: string;
  /** The recovery address that awaits verification. */
  pendingEmail?: string;
}

/** Plain data that a test reads and changes directly. */
export interface FakeState {
  athletes: Athlete[];
  /** In any order. isPB is computed on each read. */
  results: Result[];
  events: Event[];
  courseNotes: Record<string, string>;
  cancellations: Cancellation[];
  cancellationsFetchedAt: string | null;
  providerStatus: ProviderStatus;
  isMailConfigured: boolean;
  accounts: FakeAccount[];
  /** The account of each valid token. Clearing it expires them all. */
  tokens: Map<string, FakeAccount>;
}

export class FakeProblem extends Error {
  constructor(
    readonly status: number,
    readonly code: ProblemCode,
  ) {
    super(code);
  }
}

export interface FakeRequest<Body = unknown> {
  state: FakeState;
  params: string[];
  body: Body;
  /** Throws a 401 problem without a valid token. */
  getAccount: () => FakeAccount;
}

/** Keys are a method and a path, where ":name" matches one segment. A handler returns the response body. */
export type FakeRoutes = Record<string, (request: FakeRequest<never>) => unknown>;
