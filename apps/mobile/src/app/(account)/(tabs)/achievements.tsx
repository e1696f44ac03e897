import { useLocalSearchParams } from 'expo-router';

import { parseAchievementView } from '@/features/achievements/achievement-routes';
import { AchievementsScreen } from '@/features/achievements/AchievementsScreen';

export default function AchievementsRoute() {
  return <AchievementsScreen view={parseAchievementView(useLocalSearchParams().view)} />;
}
