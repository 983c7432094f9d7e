import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CardSegment } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Layout';
import { List } from '../../../components/List';
import { ListRow } from '../../../components/ListRow';
import { NumberCircle } from '../../../components/NumberCircle';
import { Text } from '../../../components/Text';
import { useIsTextLarge } from '../../../components/useIsTextLarge';
import { spacing } from '../../../theme';
import { moveEntry, type SortEntry } from '../sorting';

interface SortListProps {
  entries: SortEntry[];
  onChange: (entries: SortEntry[]) => void;
  onPressEntry: (entry: SortEntry) => void;
}

export function SortList({
  entries,
  onChange,
  onPressEntry,
}: SortListProps): ReactNode {
  const { t } = useTranslation();
  // With large text, a name needs the width of the arrows. Pressing it offers the same moves.
  const hasArrows = !useIsTextLarge();
  const lastIndex = entries.length - 1;
  return (
    <List
      data={entries}
      keyExtractor={entry => entry.id}
      ListHeaderComponent={
        <Text color="textSecondary" style={styles.instructions}>
          {t('menuAdmin.sort.instructions')}
        </Text>
      }
      renderItem={({ item: entry, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === lastIndex}>
          <ListRow
            title={entry.name}
            leading={<NumberCircle value={index + 1} />}
            trailing={
              hasArrows && (
                <Row>
                  <IconButton
                    icon="arrow-up"
                    variant="muted"
                    label={t('menuAdmin.sort.moveUp', { name: entry.name })}
                    disabled={index === 0}
                    onPress={() =>
                      onChange(moveEntry(entries, entry, index - 1))
                    }
                  />
                  <IconButton
                    icon="arrow-down"
                    variant="muted"
                    label={t('menuAdmin.sort.moveDown', { name: entry.name })}
                    disabled={index === lastIndex}
                    onPress={() =>
                      onChange(moveEntry(entries, entry, index + 1))
                    }
                  />
                </Row>
              )
            }
            onPress={() => onPressEntry(entry)}
          />
        </CardSegment>
      )}
    />
  );
}

const styles = StyleSheet.create({
  instructions: { paddingBottom: spacing.md },
});
