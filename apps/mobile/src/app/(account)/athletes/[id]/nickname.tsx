import { useLocalSearchParams } from 'expo-router';

import { NicknameScreen } from '@/features/friends/NicknameScreen';

export default function NicknameRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <NicknameScreen athleteId={id} />;
}
