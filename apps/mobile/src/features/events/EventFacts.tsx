import type { EventDetail } from '@saturday-five/shared';
import { StyleSheet } from 'react-native';

import { Card, ListGroup, ListRow, SectionLabel, Text } from '@/components';
import { useCheckSummary } from '@/features/cancellations/use-check-summary';
import { useServices, useShowToast } from '@/runtime';
import { spacing } from '@/theme';

import { openCancellations } from './event-routes';

export function EventFacts({ event }: { event: EventDetail }) {
  const { links } = useServices();
  const showToast = useShowToast();
  const check = useCheckSummary();
  const { courseNote, location, startTime, country, pageUrl, isActive } = event;

  async function openPage(url: string) {
    try {
      await links.openUrl(url);
    } catch {
      showToast('We couldn’t open a browser on this phone.');
    }
  }

  return (
    <>
      <SectionLabel>About this event</SectionLabel>
      {courseNote || location ? (
        <Card style={styles.course}>
          <Text variant="heading">{event.name}</Text>
          {location ? <Text variant="secondary">{location}</Text> : null}
          {courseNote ? <Text style={styles.note}>{courseNote}</Text> : null}
        </Card>
      ) : null}
      <ListGroup>
        {isActive && (
          <ListRow
            icon="clock"
            title="Start time"
            value={startTime ? `Usually ${startTime}` : 'See the event’s page'}
          />
        )}
        <ListRow
          icon={event.isJunior ? 'junior' : 'route'}
          title="Distance"
          value={event.isJunior ? 'Junior 2k' : '5k'}
        />
        {country ? <ListRow icon="globe" title="Country" value={country} /> : null}
        {isActive && (
          <ListRow
            icon="calendar"
            tone={check.isWarning ? 'warning' : undefined}
            title="This week’s cancellations"
            subtitle={check.text}
            onPress={openCancellations}
          />
        )}
        {pageUrl ? (
          <ListRow icon="externalLink" title="Open the event’s page" onPress={() => openPage(pageUrl)} />
        ) : null}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  course: { gap: spacing.xxs },
  note: { marginTop: spacing.sm },
});
