import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Screen, useContentPadding, useRefreshControl } from '@/components';
import { useAthlete, useResults } from '@/data';
import { AchievementsView } from '@/features/achievements/AchievementsView';
import { useAthleteName } from '@/features/friends/use-athlete-name';
import { ProgressView } from '@/features/progress/ProgressView';
import { ResultList } from '@/features/results/ResultList';
import { ResultsStaleBanner } from '@/features/results/ResultsStatus';
import { spacing } from '@/theme';

import { ProfileOverview } from './ProfileOverview';
import { ProfileTabs, type ProfileTab } from './ProfileTabs';

const SCROLLING_VIEWS = { Overview: ProfileOverview, Progress: ProgressView, Achievements: AchievementsView };

function ScrollingTab({ athleteId, tab }: { athleteId: string; tab: keyof typeof SCROLLING_VIEWS }) {
  const Content = SCROLLING_VIEWS[tab];
  const refreshControl = useRefreshControl([useResults(athleteId), useAthlete(athleteId)]);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, useContentPadding()]}
      refreshControl={refreshControl}
    >
      <ResultsStaleBanner athleteId={athleteId} />
      <Content athleteId={athleteId} />
    </ScrollView>
  );
}

/** Another athlete's results, progress and achievements, read-only. */
export function ProfileScreen({ athleteId }: { athleteId: string }) {
  const [tab, setTab] = useState<ProfileTab>('Overview');
  const name = useAthleteName(athleteId);
  return (
    <Screen hasBackButton title={name} overline={name === athleteId ? 'Athlete' : athleteId}>
      <ProfileTabs value={tab} onChange={setTab} />
      {tab === 'Results' ? (
        <ResultList athleteId={athleteId} header={<View />} />
      ) : (
        <ScrollingTab key={tab} athleteId={athleteId} tab={tab} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, paddingTop: spacing.md },
});
