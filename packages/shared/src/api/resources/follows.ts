import type { CreateFollowRequest, UpdateFollowRequest } from '../generated/types.gen';
import { zFollow, zFollowList } from '../generated/zod.gen';
import type { Http } from '../http';

export function createFollowApi(http: Http) {
  const getPath = (athleteId: string) => `/follows/${encodeURIComponent(athleteId)}`;
  return {
    listFollows: () => http.fetch(zFollowList, 'GET', '/follows'),
    createFollow: (data: CreateFollowRequest) => http.fetch(zFollow, 'POST', '/follows', { data }),
    updateFollow: (athleteId: string, data: UpdateFollowRequest) =>
      http.fetch(zFollow, 'PUT', getPath(athleteId), { data }),
    deleteFollow: (athleteId: string) => http.send('DELETE', getPath(athleteId)),
  };
}
