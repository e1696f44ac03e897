import { parseAthleteNumber } from '@saturday-five/shared';
import { Redirect, useLocalSearchParams } from 'expo-router';

import { NotFoundScreen } from '@/features/navigation/NotFoundScreen';
import { ProfileScreen } from '@/features/profile/ProfileScreen';
import { useLinkedAthleteId } from '@/runtime';

export default function ProfileRoute() {
  const { athleteId } = parseAthleteNumber(useLocalSearchParams<{ id: string }>().id);
  if (athleteId === useLinkedAthleteId()) return <Redirect href="/results" />;
  return athleteId ? <ProfileScreen key={athleteId} athleteId={athleteId} /> : <NotFoundScreen />;
}
