import { zCancellationList, zEventDetail, zEventList } from '../generated/zod.gen';
import type { Http } from '../http';

export function createEventApi(http: Http) {
  return {
    listEvents: () => http.fetch(zEventList, 'GET', '/events'),
    getEvent: (eventId: string) => http.fetch(zEventDetail, 'GET', `/events/${encodeURIComponent(eventId)}`),
    listCancellations: () => http.fetch(zCancellationList, 'GET', '/cancellations'),
  };
}
