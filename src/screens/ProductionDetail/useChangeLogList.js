import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { CardSegment } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { SPACING } from '../../constants/theme';
import { canUndoRevision } from '../../domain/revisions/history';
import { ChangeRow, EntryActionRow, EntryHeaderRow, UndoRow } from './ChangeLogRows';
import { groupChangesByDay } from './changeLogText';

const COLLAPSED_CHANGE_COUNT = 5;

/** Returns `buildRows` and the list props of the Change log tab: a card for each entry, newest first. */
export function useChangeLogList(production) {
  const [expandedEntryIds, setExpandedEntryIds] = useState([]);
  const undoableRevisionId = canUndoRevision(production) ? production.undoSnapshot.revisionId : undefined;

  function buildEntryRows(entry) {
    const dayGroups = groupChangesByDay(entry.changes);
    const isCollapsed = dayGroups.length > COLLAPSED_CHANGE_COUNT + 1 && !expandedEntryIds.includes(entry.id);
    const visibleGroups = isCollapsed ? dayGroups.slice(0, COLLAPSED_CHANGE_COUNT) : dayGroups;
    const expandEntry = () => setExpandedEntryIds([...expandedEntryIds, entry.id]);
    const elements = [
      <EntryHeaderRow key="header" production={production} entry={entry} dayGroups={dayGroups} />,
      ...visibleGroups.map((dayChanges) => <ChangeRow key={dayChanges[0].dayId} dayChanges={dayChanges} />),
      isCollapsed && (
        <EntryActionRow
          key="expand"
          icon="chevron-down"
          label={`Show all ${dayGroups.length} changes`}
          onPress={expandEntry}
        />
      ),
      entry.revisionId === undoableRevisionId && <UndoRow key="undo" production={production} />,
    ].filter(Boolean);
    return elements.map((element, index) => ({
      key: `${entry.id} ${element.key}`,
      element,
      isFirst: index === 0,
      isLast: index === elements.length - 1,
    }));
  }

  return {
    buildRows: () => [...production.changeLog].reverse().flatMap(buildEntryRows),
    renderItem: ({ item: { element, isFirst, isLast } }) => (
      <CardSegment isFirst={isFirst} isLast={isLast} style={isFirst && styles.card}>
        {element}
      </CardSegment>
    ),
    ListEmptyComponent: (
      <EmptyState
        icon="swap-horizontal"
        title="No changes yet"
        message="When you import a revision, everything that moved is listed here."
      />
    ),
  };
}

const styles = StyleSheet.create({ card: { marginTop: SPACING.md } });
