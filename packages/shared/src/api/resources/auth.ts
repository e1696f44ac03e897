import type { EmailRequest, LinkRequest, RedeemCodeRequest } from '../generated/types.gen';
import { zAuthMethods, zSession } from '../generated/zod.gen';
import type { Http } from '../http';

export function createAuthApi(http: Http) {
  return {
    linkAthlete: (data: LinkRequest) => http.fetch(zSession, 'POST', '/auth/link', { data }),
    redeemDeviceCode: (data: RedeemCodeRequest) => http.fetch(zSession, 'POST', '/auth/code', { data }),
    requestRecoveryCode: (data: EmailRequest) => http.send('POST', '/auth/recovery', { data }),
    getAuthMethods: () => http.fetch(zAuthMethods, 'POST', '/auth/methods'),
  };
}
