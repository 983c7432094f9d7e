import type { FlashListRef } from '@shopify/flash-list';
import {
  useEffect,
  useRef,
  type ComponentProps,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import type { ButtonProps } from './Button';
import { CardSegment, RowCard } from './Card';
import { EmptyState } from './EmptyState';
import { FloatingButton, floatingButtonClearance } from './FloatingButton';
import { Column } from './Layout';
import { List } from './List';
import type { RefreshHandler } from './useRefreshControl';

export interface RecordSection<Entry> {
  id: string;
  header?: ReactNode;
  entries: Entry[];
  /** The section's only row while it has no entries. Without it, an empty section is hidden. */
  emptyRow?: ReactNode;
}

type ListEntry<Entry> =
  | { type: 'header' | 'emptyRow'; key: string; content: ReactNode }
  | {
      type: 'record';
      key: string;
      record: Entry;
      isFirst: boolean;
      isLast: boolean;
    };

interface RecordListProps<Entry> {
  sections: RecordSection<Entry>[];
  renderRow: (entry: Entry) => ReactNode;
  /** The search that `sections` result from. */
  search?: string;
  /** The action of a search without results. */
  onClearSearch?: () => void;
  /** Its action is `addAction` by default. */
  emptyState?: ComponentProps<typeof EmptyState>;
  addAction?: {
    label: string;
    accessibilityLabel: string;
    onPress: () => void;
  };
  onRefresh: RefreshHandler;
  onEndReached?: () => void;
  ListHeaderComponent?: ReactElement;
  ListFooterComponent?: ReactElement;
}

function flattenSection<Entry extends { id: string }>({
  id,
  header,
  entries,
  emptyRow,
}: RecordSection<Entry>): ListEntry<Entry>[] {
  const rows = entries.map((record, index): ListEntry<Entry> => ({
    type: 'record',
    key: record.id,
    record,
    isFirst: index === 0,
    isLast: index === entries.length - 1,
  }));
  if (rows.length === 0 && emptyRow) {
    rows.push({ type: 'emptyRow', key: `emptyRow:${id}`, content: emptyRow });
  }
  if (rows.length > 0 && header) {
    rows.unshift({ type: 'header', key: `header:${id}`, content: header });
  }
  return rows;
}

/** A virtualized list of searchable records, with one card a section and a button that adds one. */
export function RecordList<Entry extends { id: string }>({
  sections,
  renderRow,
  search = '',
  onClearSearch,
  emptyState,
  addAction,
  ...listProps
}: RecordListProps<Entry>): ReactNode {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<ListEntry<Entry>>>(null);
  const entries = sections.flatMap(flattenSection);
  const isSearching = search.trim() !== '';
  const firstRecordAction: ButtonProps | undefined = addAction && {
    label: addAction.accessibilityLabel,
    icon: 'add',
    onPress: addAction.onPress,
  };
  const showAllAction: ButtonProps | undefined = onClearSearch && {
    label: t('common.showAll'),
    onPress: onClearSearch,
  };

  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [search]);

  function renderEntry(entry: ListEntry<Entry>): ReactElement {
    switch (entry.type) {
      case 'header':
        return <View style={styles.sectionHeader}>{entry.content}</View>;
      case 'emptyRow':
        return <RowCard>{entry.content}</RowCard>;
      case 'record':
        return (
          <CardSegment isFirst={entry.isFirst} isLast={entry.isLast}>
            {renderRow(entry.record)}
          </CardSegment>
        );
    }
  }

  return (
    <Column fill>
      <List
        ref={listRef}
        data={entries}
        keyExtractor={entry => entry.key}
        getItemType={entry => entry.type}
        renderItem={({ item }) => renderEntry(item)}
        contentContainerStyle={
          entries[0]?.type === 'header' && styles.contentWithHeaders
        }
        bottomClearance={addAction && floatingButtonClearance}
        emptyState={
          isSearching ? (
            <EmptyState
              illustration="paper-bag-empty"
              title={t('forms.noResultsTitle')}
              message={t('forms.noResultsMessage')}
              action={showAllAction}
            />
          ) : (
            emptyState && (
              <EmptyState
                {...emptyState}
                action={emptyState.action ?? firstRecordAction}
              />
            )
          )
        }
        {...listProps}
      />
      {addAction && entries.length > 0 && <FloatingButton {...addAction} />}
    </Column>
  );
}

/** Holds the controls between a screen's header and its `RecordList`. */
export function ListToolbar({ children }: { children: ReactNode }): ReactNode {
  return (
    <Column gap="sm" style={styles.toolbar}>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  contentWithHeaders: { paddingTop: 0 },
  sectionHeader: {
    minHeight: 52,
    justifyContent: 'center',
    paddingTop: spacing.sm,
  },
});
