import type { Athlete, Result } from '@saturday-five/shared';

import { addFollow } from './friend-fixtures';
import { createTestPhone } from './test-phone';

const RESULTS_STALE_TIME_MS = 61 * 60_000;

type TestPhone = ReturnType<typeof createTestPhone>;

interface LaunchOptions {
  /** Replaces fields of A100. */
  athlete?: Partial<Athlete>;
  followedIds?: string[];
}

/** A running phone that is linked to A100, with `results` as every result on the server. */
export async function launchWithResults(
  results: Result[],
  initialUrl = '/',
  { athlete, followedIds = [] }: LaunchOptions = {},
) {
  const phone = createTestPhone();
  phone.server.state.results = results;
  Object.assign(phone.server.state.athletes[0]!, athlete);
  const account = await phone.link();
  for (const athleteId of followedIds) addFollow(account, athleteId);
  await phone.launch(initialUrl);
  return phone;
}

/** Replaces the server's results while the app is in the background for long enough to refresh them. */
export async function syncResults(phone: TestPhone, results: Result[]) {
  await phone.setForeground(false);
  phone.server.state.results = results;
  jest.setSystemTime(Date.now() + RESULTS_STALE_TIME_MS);
  await phone.setForeground(true);
}
