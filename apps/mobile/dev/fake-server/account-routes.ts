import type {
  EmailRequest,
  LinkRequest,
  RedeemCodeRequest,
  Session,
  UpdateProfileRequest,
  VerifyEmailRequest,
} from '@saturday-five/shared';
import uniqueId from 'lodash/uniqueId';

import { FakeProblem, type FakeAccount, type FakeRequest, type FakeRoutes, type FakeState } from './state';
import { findAthlete, viewAthlete } from './views';

/** Every code that the fake server shows or would mail. */
export const FAKE_CODE = 'K7QM-3XPD';

const isSameCode = (typed: string, expected?: string) =>
  typed.toUpperCase().replace(/[\s-]/g, '') === expected?.replace('-', '');

function createAccount(state: FakeState, linkedAthleteId: string): FakeAccount {
  const profile = {
    userId: uniqueId('user-'),
    linkedAthleteId,
    homeEventId: null,
    notifyResults: false,
    notifyCancellations: false,
    pushToken: null,
    recoveryEmail: null,
    createdAt: new Date().toISOString(),
  };
  const account = { profile, deviceKeys: [], follows: [], notifications: [] };
  state.accounts.push(account);
  return account;
}

function issueSession(
  state: FakeState,
  account: FakeAccount,
  deviceKey = uniqueId('key-').padEnd(32, '-'),
): Session {
  const token = uniqueId('token-');
  state.tokens.set(token, account);
  account.deviceKeys.push(deviceKey);
  const { userId, linkedAthleteId } = account.profile;
  return { token, deviceKey, userId, athlete: viewAthlete(state, account, linkedAthleteId) };
}

export function linkAthlete(
  state: FakeState,
  { athleteId, deviceKey, allowUnverified }: LinkRequest,
): Session {
  findAthlete(state, athleteId, allowUnverified);
  const account = state.accounts.findLast(
    ({ profile, deviceKeys }) =>
      profile.linkedAthleteId === athleteId && deviceKeys.includes(deviceKey ?? ''),
  );
  return issueSession(state, account ?? createAccount(state, athleteId), deviceKey);
}

export const accountRoutes: FakeRoutes = {
  'POST /auth/link': ({ state, body }: FakeRequest<LinkRequest>) => linkAthlete(state, body),
  'POST /auth/methods': ({ state }) => ({ isEmailRecoveryAvailable: state.isMailConfigured }),
  'POST /auth/code'({ state, body }: FakeRequest<RedeemCodeRequest>) {
    const account = state.accounts.find(({ deviceCode }) => isSameCode(body.code, deviceCode));
    if (!account) throw new FakeProblem(422, 'invalid_code');
    account.deviceCode = undefined;
    return issueSession(state, account, body.deviceKey);
  },
  'POST /auth/recovery'({ state, body }: FakeRequest<EmailRequest>) {
    const account = state.accounts.find(({ profile }) => profile.recoveryEmail === body.email);
    if (account) account.deviceCode = FAKE_CODE;
  },
  'GET /profile': ({ getAccount }) => getAccount().profile,
  'PUT /profile'({
    state,
    body: { allowUnverified, ...changes },
    getAccount,
  }: FakeRequest<UpdateProfileRequest>) {
    const account = getAccount();
    if (changes.linkedAthleteId) findAthlete(state, changes.linkedAthleteId, allowUnverified);
    account.follows = account.follows.filter(({ athleteId }) => athleteId !== changes.linkedAthleteId);
    return Object.assign(account.profile, changes);
  },
  'DELETE /me'({ state, getAccount }) {
    const account = getAccount();
    state.accounts = state.accounts.filter((candidate) => candidate !== account);
    state.tokens = new Map([...state.tokens].filter(([, owner]) => owner !== account));
  },
  'POST /me/device-codes'({ getAccount }) {
    getAccount().deviceCode = FAKE_CODE;
    return { code: FAKE_CODE, expiresAt: new Date(Date.now() + 10 * 60_000).toISOString() };
  },
  'PUT /me/recovery-email'({ body, getAccount }: FakeRequest<EmailRequest>) {
    getAccount().pendingEmail = body.email;
  },
  'POST /me/recovery-email/verification'({ body, getAccount }: FakeRequest<VerifyEmailRequest>) {
    const { profile, pendingEmail } = getAccount();
    if (!pendingEmail || !isSameCode(body.code, FAKE_CODE)) throw new FakeProblem(422, 'invalid_code');
    return Object.assign(profile, { recoveryEmail: pendingEmail });
  },
  'DELETE /me/recovery-email'({ getAccount }) {
    getAccount().profile.recoveryEmail = null;
  },
  'GET /notifications': ({ getAccount }) => ({ notifications: getAccount().notifications }),
};
