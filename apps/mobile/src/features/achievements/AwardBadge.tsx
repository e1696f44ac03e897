import { padTwoDigits, type Award } from '@saturday-five/shared';
import { View } from 'react-native';

import { IconDisc, Text } from '@/components';
import { MedalIcon } from '@/features/milestones/MedalIcon';
import { createThemedStyles, radius } from '@/theme';

export function AwardBadge({ award, size }: { award: Award; size: number }) {
  const styles = useStyles();
  if (award.kind === 'milestone')
    return <MedalIcon threshold={award.threshold} state="reached" width={size} />;
  if (award.kind === 'personalBest') return <IconDisc icon="personalBest" tone="accent" size={size} />;
  return (
    <View style={[styles.tile, { width: size, height: size }]}>
      <Text variant={size > 48 ? 'title' : 'figure'} color="onAccent" allowFontScaling={false}>
        {award.kind === 'letter' ? award.letter : padTwoDigits(award.second)}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.accent,
  },
}));
