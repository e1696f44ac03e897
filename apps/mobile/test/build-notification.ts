import type { Notification } from '@saturday-five/shared';

/** A result notification whose id is its title. */
export function buildNotification(title: string, overrides: Partial<Notification> = {}): Notification {
  return {
    id: title,
    kind: 'result',
    title,
    body: '24:05 at Richmond Park on Saturday 9 January.',
    athleteId: 'A100',
    resultId: '2027-01-09_2',
    eventId: '2',
    createdAt: '2027-01-09T11:00:00Z',
    ...overrides,
  };
}
