import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

import { Icon } from './Icon';
import { ListGroup } from './ListGroup';
import { PressableRow } from './PressableRow';
import { SectionLabel } from './SectionLabel';
import { Text } from './Text';

const INITIAL_ROW_COUNT = 4;
const PAGE_SIZE = 20;

interface PagedListProps<T> {
  title: string;
  /** A first row that names the columns. */
  header?: ReactElement;
  items: readonly T[];
  /** Returns a row with a key. */
  renderRow: (item: T) => ReactElement;
}

/** A titled card of rows for a scrolling screen. It mounts a few rows, and a page more on request. */
export function PagedList<T>({ title, header, items, renderRow }: PagedListProps<T>) {
  const [rowLimit, setRowLimit] = useState(INITIAL_ROW_COUNT);
  if (items.length === 0) return null;

  // A button in place of one last row would save no space.
  const rowCount = items.length <= rowLimit + 1 ? items.length : rowLimit;
  const hiddenCount = items.length - rowCount;
  const moreLabel =
    hiddenCount <= PAGE_SIZE + 1 ? `Show ${hiddenCount} more` : `Show ${PAGE_SIZE} more of ${hiddenCount}`;
  return (
    <>
      <SectionLabel>{title}</SectionLabel>
      <ListGroup>
        {header}
        {items.slice(0, rowCount).map(renderRow)}
        {hiddenCount > 0 && (
          <PressableRow
            aria-label={`${moreLabel}: ${title}`}
            onPress={() => setRowLimit(rowLimit + PAGE_SIZE)}
            style={styles.more}
          >
            <Text variant="bodyStrong">{moreLabel}</Text>
            <Icon name="expand" size={16} />
          </PressableRow>
        )}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  more: { justifyContent: 'center', gap: spacing.xs },
});
