import { formatInitials } from '@saturday-five/shared';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components';
import { radius, useTheme } from '@/theme';

export const AVATAR_SIZE = 44;

interface AvatarProps {
  name: string;
  isOwn?: boolean;
  size?: number;
}

export function Avatar({ name, isOwn, size = AVATAR_SIZE }: AvatarProps) {
  const { colors } = useTheme();
  const backgroundColor = isOwn ? colors.accent : colors.inverse;
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor }]}>
      <Text
        variant={size > AVATAR_SIZE ? 'figure' : 'bodyStrong'}
        color={isOwn ? 'onAccent' : 'onInverse'}
        maxFontSizeMultiplier={1}
      >
        {formatInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
