import { formatTimestamp, type DeviceCode } from '@saturday-five/shared';
import { useQuery } from '@tanstack/react-query';
import { StyleSheet } from 'react-native';

import {
  Button,
  Card,
  ListGroup,
  ListRow,
  QueryFallback,
  ScrollScreen,
  SectionLabel,
  StaleBanner,
  Text,
} from '@/components';
import { useNow, useRuntime } from '@/runtime';
import { spacing } from '@/theme';

function CodeCard({ code, expiresAt }: DeviceCode) {
  const now = useNow();
  const isExpired = now >= Date.parse(expiresAt);
  const validity = isExpired
    ? 'This code has expired'
    : `Works once, until ${formatTimestamp(expiresAt, now)}`;
  return (
    <Card
      tone="hero"
      label={`Your code is ${[...code.replace('-', '')].join(' ')}. ${validity}`}
      style={styles.card}
    >
      <Text variant="label" color="onHeroSecondary">
        Your sign-in code
      </Text>
      <Text
        selectable
        variant="readout"
        color={isExpired ? 'onHeroSecondary' : 'accent'}
        maxFontSizeMultiplier={1}
        style={isExpired && styles.expired}
      >
        {code}
      </Text>
      <Text color="onHeroSecondary">{validity}</Text>
    </Card>
  );
}

export function AnotherPhoneScreen() {
  const { api } = useRuntime();
  // Each request replaces the code, so it is never repeated automatically and never cached.
  const query = useQuery({
    queryKey: ['device-code'],
    queryFn: api.createDeviceCode,
    staleTime: 'static',
    refetchInterval: false,
    gcTime: 0,
  });

  return (
    <ScrollScreen hasBackButton title="Use on another phone">
      {query.data ? (
        <>
          <StaleBanner query={query} title="Couldn’t get a new code" />
          <CodeCard {...query.data} />
          <SectionLabel>On the other phone</SectionLabel>
          <ListGroup>
            <ListRow icon="phone" title="Open Saturday Five" subtitle="Tap “I have a sign-in code”." />
            <ListRow icon="key" title="Type this code" subtitle="Both phones then share one account." />
            <ListRow
              icon="shield"
              title="Keep it to yourself"
              subtitle="Anyone with the code can change or delete your data."
            />
          </ListGroup>
          <Button
            variant="secondary"
            icon="refresh"
            label="Get a new code"
            isLoading={query.isFetching}
            onPress={query.refetch}
          />
        </>
      ) : (
        <QueryFallback queries={[query]} errorTitle="Couldn’t get a code" skeletonHeights={[140, 200]} />
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.xl },
  expired: { textDecorationLine: 'line-through' },
});
