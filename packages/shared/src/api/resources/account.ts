import type { EmailRequest, UpdateProfileRequest, VerifyEmailRequest } from '../generated/types.gen';
import { zDeviceCode, zNotificationList, zProfile } from '../generated/zod.gen';
import type { Http } from '../http';

export function createAccountApi(http: Http) {
  return {
    getProfile: () => http.fetch(zProfile, 'GET', '/profile'),
    updateProfile: (data: UpdateProfileRequest) => http.fetch(zProfile, 'PUT', '/profile', { data }),
    deleteAccount: () => http.send('DELETE', '/me'),
    createDeviceCode: () => http.fetch(zDeviceCode, 'POST', '/me/device-codes'),
    setRecoveryEmail: (data: EmailRequest) => http.send('PUT', '/me/recovery-email', { data }),
    verifyRecoveryEmail: (data: VerifyEmailRequest) =>
      http.fetch(zProfile, 'POST', '/me/recovery-email/verification', { data }),
    deleteRecoveryEmail: () => http.send('DELETE', '/me/recovery-email'),
    listNotifications: () => http.fetch(zNotificationList, 'GET', '/notifications'),
  };
}
