import {
  findLatestResultMilestone,
  formatCount,
  formatDate,
  formatDuration,
  formatSpokenDuration,
  getSeriesCount,
  getYear,
  type CalendarDate,
  type Follow,
  type MilestoneDef,
} from '@saturday-five/shared';
import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip, Icon, PressableRow, Text } from '@/components';
import { spacing } from '@/theme';

import { Avatar } from './Avatar';
import type { FriendEntry } from './friend-list-items';
import { openProfile } from './friend-routes';
import { SwipeToRemove } from './SwipeToRemove';

const REMOVE_ACTIONS = [{ name: 'remove', label: 'Remove' }];

interface FriendRowProps {
  entry: FriendEntry;
  /** For a row that is not under the heading of its date. */
  showsDate: boolean;
  today: CalendarDate;
  milestones: readonly MilestoneDef[] | undefined;
  onRemove: (follow: Follow) => void;
}

function describeMissingResult({ follow }: FriendEntry): string {
  if (follow?.athlete.lastSyncedAt === null) return 'Results aren’t available yet';
  const volunteerCount = follow?.athlete.volunteerCount;
  return volunteerCount ? `Volunteered ${formatCount(volunteerCount, 'time')}` : 'No runs yet';
}

function formatSubtitle({ entry, showsDate, today }: Pick<FriendRowProps, 'entry' | 'showsDate' | 'today'>) {
  if (!entry.latestResult) return describeMissingResult(entry);
  const { eventShortName, runDate } = entry.latestResult;
  const detail = showsDate
    ? formatDate(runDate, getYear(runDate) === getYear(today) ? 'dayMonth' : 'medium')
    : formatCount(getSeriesCount(entry), 'run');
  // No-break spaces make the detail wrap as a whole.
  return `${eventShortName} · ${detail.replaceAll(' ', '\u00A0')}`;
}

function describeEntry(entry: FriendEntry, milestone: number | undefined): string {
  const { latestResult, follow } = entry;
  const resultParts = latestResult
    ? [
        formatSpokenDuration(latestResult.timeSeconds),
        latestResult.isPB && 'personal best',
        latestResult.eventShortName,
        formatDate(latestResult.runDate, 'long'),
        formatCount(getSeriesCount(entry), latestResult.isJunior ? 'junior run' : 'run'),
        milestone && 'milestone reached',
      ]
    : [describeMissingResult(entry)];
  return [follow ? entry.name : 'You', follow?.isFamily && 'family', ...resultParts]
    .filter(Boolean)
    .join(', ');
}

export const FriendRow = memo(function FriendRow({ milestones = [], onRemove, ...props }: FriendRowProps) {
  const { entry } = props;
  const { athleteId, name, latestResult, follow } = entry;
  const milestone = findLatestResultMilestone(entry, milestones);

  const renderRow = (isSwiping: boolean) => (
    <PressableRow
      testID="friend-row"
      aria-label={describeEntry(entry, milestone)}
      disabled={isSwiping}
      accessibilityActions={follow && REMOVE_ACTIONS}
      onAccessibilityAction={follow && (() => onRemove(follow))}
      onPress={() => (follow ? openProfile(athleteId) : router.navigate('/results'))}
    >
      <Avatar name={name} isOwn={!follow} />
      <View style={styles.text}>
        <View style={styles.title}>
          <Text variant="heading" numberOfLines={2} style={styles.name}>
            {follow ? name : 'You'}
          </Text>
          {follow?.isFamily && <Icon name="family" size={14} color="textSecondary" />}
          {latestResult?.isPB && <Chip label="PB" />}
          {milestone && <Chip icon="medal" label={String(milestone)} />}
          {latestResult?.isJunior && <Chip tone="neutral" label="Junior 2k" />}
        </View>
        <Text variant="secondary">{formatSubtitle(props)}</Text>
      </View>
      {latestResult && (
        <Text variant="figure" maxFontSizeMultiplier={1.3}>
          {formatDuration(latestResult.timeSeconds)}
        </Text>
      )}
    </PressableRow>
  );

  if (!follow) return renderRow(false);
  return (
    <SwipeToRemove itemKey={athleteId} onRemove={() => onRemove(follow)}>
      {renderRow}
    </SwipeToRemove>
  );
});

const styles = StyleSheet.create({
  text: { flex: 1 },
  title: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6, rowGap: spacing.xxs },
  name: { flexShrink: 1 },
});
