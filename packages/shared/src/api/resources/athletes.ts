import type { ActivityType } from '../generated/types.gen';
import { zAthlete, zImportSummary, zMilestoneList, zResultHistory } from '../generated/zod.gen';
import type { Http } from '../http';

// A page of up to 5 MB does not fit the standard timeout on a slow mobile connection.
const UPLOAD_TIMEOUT_MS = 60_000;

export function createAthleteApi(http: Http) {
  const getPath = (athleteId: string) => `/athletes/${encodeURIComponent(athleteId)}`;
  return {
    getAthlete: (athleteId: string) => http.fetch(zAthlete, 'GET', getPath(athleteId)),
    listResults: (athleteId: string) => http.fetch(zResultHistory, 'GET', `${getPath(athleteId)}/results`),
    listMilestones: () => http.fetch(zMilestoneList, 'GET', '/milestones'),
    setActivityType: (athleteId: string, resultId: string, activityType: ActivityType) =>
      http.send('PUT', `${getPath(athleteId)}/results/${encodeURIComponent(resultId)}/activity-type`, {
        data: { activityType },
      }),
    importResults: (athleteId: string, form: FormData) =>
      http.fetch(zImportSummary, 'POST', `${getPath(athleteId)}/imports`, {
        data: form,
        headers: { 'Content-Type': 'multipart/form-data' },
        timeout: UPLOAD_TIMEOUT_MS,
      }),
  };
}
