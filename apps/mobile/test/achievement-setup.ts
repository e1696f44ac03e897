import type { Athlete, Result } from '@saturday-five/shared';

import { createTestPhone } from './test-phone';

const RESULTS_STALE_TIME_MS = 61 * 60_000;

type TestPhone = ReturnType<typeof createTestPhone>;

/** A running phone that is linked to A100, whose history is `results`. */
export async function launchWithResults(results: Result[], initialUrl = '/', athlete: Partial<Athlete> = {}) {
  const phone = createTestPhone();
  phone.server.state.results = results;
  Object.assign(phone.server.state.athletes[0]!, athlete);
  await phone.link();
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
