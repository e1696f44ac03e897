import { router } from 'expo-router';

import { Button, EmptyState, ScrollScreen } from '@/components';

export function NotFoundScreen() {
  return (
    <ScrollScreen title="Saturday Five">
      <EmptyState icon="flag" title="Off the course" message="That link doesn’t lead anywhere in the app.">
        <Button label="Go to Home" onPress={() => router.replace('/start')} />
      </EmptyState>
    </ScrollScreen>
  );
}
