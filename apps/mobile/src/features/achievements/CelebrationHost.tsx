import type { Award } from '@saturday-five/shared';
import { usePathname } from 'expo-router';
import { useState } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { useIsForeground, useLinkedAthleteId } from '@/runtime';

import { CelebrationCard } from './CelebrationCard';
import { useNewAwards } from './use-new-awards';

/** The screens about the user's own results. Barcode, Map and every form are left alone. */
const CELEBRATION_PATHS = ['/', '/results', '/achievements'];

function AthleteCelebrations({ athleteId }: { athleteId: string }) {
  const pathname = usePathname();
  const isForeground = useIsForeground();
  const isTyping = useKeyboardState((state) => state.isVisible);
  const isAllowed = CELEBRATION_PATHS.includes(pathname) && !isTyping;

  const [[mainAward, ...otherAwards], setAwards] = useState<Award[]>([]);
  useNewAwards(athleteId, isAllowed && isForeground && !mainAward ? setAwards : undefined);

  // Leaving for another screen dismisses the card.
  if (mainAward && !isAllowed) setAwards([]);
  if (!mainAward || !isAllowed) return null;
  return <CelebrationCard awards={[mainAward, ...otherAwards]} onClose={() => setAwards([])} />;
}

export function CelebrationHost() {
  const athleteId = useLinkedAthleteId();
  return <AthleteCelebrations key={athleteId} athleteId={athleteId} />;
}
