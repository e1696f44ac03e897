import { router } from 'expo-router';

export function openProfile(athleteId: string): void {
  router.push({ pathname: '/athletes/[id]', params: { id: athleteId } });
}

export function openNicknameForm(athleteId: string): void {
  router.push({ pathname: '/athletes/[id]/nickname', params: { id: athleteId } });
}

export function openCompare(firstAthleteId: string, secondAthleteId: string): void {
  router.push({ pathname: '/compare', params: { first: firstAthleteId, second: secondAthleteId } });
}

export function openAddFriend(): void {
  router.push('/add-friend');
}
