import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';

import { SectionLabel } from '@/components/SectionLabel';
import type { ReturnItem } from '@/features/storage/returnItemSchema';
import type { ColorName } from '@/theme/colors';
import { durationMs, spacing } from '@/theme/metrics';

import type { ReturnSection } from '../sections';
import { type ReturnHandlers, SwipeableReturn } from './SwipeableReturn';

const SECTION_LABELS: Record<ReturnSection['group'], { name: string; color: ColorName }> = {
  urgent: { name: 'Urgent', color: 'urgentText' },
  later: { name: 'Later', color: 'textMuted' },
  missed: { name: 'Missed', color: 'danger' },
  done: { name: 'Done', color: 'textMuted' },
};

const ROW_TRANSITION = LinearTransition.duration(durationMs.base);

type Row = ReturnSection | ReturnItem;

function getRowKey(row: Row): string {
  return 'group' in row ? row.group : row.id;
}

interface ReturnListProps {
  sections: readonly ReturnSection[];
  handlers: ReturnHandlers;
  header: ReactElement;
  emptyState: ReactElement;
  /** Space after the last card, so that it scrolls clear of the bottom bar. */
  bottomPadding: number;
}

/** One flat list, so that a card keeps its identity and slides when it changes group. */
export function ReturnList({
  sections,
  handlers,
  header,
  emptyState,
  bottomPadding,
}: ReturnListProps): ReactElement {
  const rows = useMemo(
    () => sections.flatMap<Row>((section) => [section, ...section.items]),
    [sections],
  );

  function renderRow({ item: row }: { item: Row }): ReactElement {
    if (!('group' in row)) return <SwipeableReturn item={row} handlers={handlers} />;
    const { name, color } = SECTION_LABELS[row.group];
    return (
      <View style={styles.sectionLabel}>
        <SectionLabel text={`${name} · ${row.items.length}`} color={color} />
      </View>
    );
  }

  return (
    <Animated.FlatList
      data={rows}
      keyExtractor={getRowKey}
      renderItem={renderRow}
      itemLayoutAnimation={ROW_TRANSITION}
      skipEnteringExitingAnimations
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={emptyState}
      windowSize={7}
      contentContainerStyle={[styles.content, { paddingBottom: bottomPadding }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  header: { gap: spacing.sm, marginBottom: spacing.sm },
  sectionLabel: { paddingTop: 2 },
});
