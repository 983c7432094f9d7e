import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Category } from '../../api';
import { Chip, ChipBar } from '../../components/Chip';
import { CountBadge, countBadgeStyles } from '../../components/CountBadge';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Layout';
import { useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/slices/settingsSlice';
import { colors, spacing } from '../../theme';
import { useSelectionScroll } from '../useSelectionScroll';

/** Keeps the end of the previous chip in view. */
const activeChipInset = 56;

interface CategoryChipsProps {
  categories: Category[];
  activeCategoryId: string | undefined;
  onSelect: (categoryId: string) => void;
  onOpenFilter: () => void;
}

export function CategoryChips({
  categories,
  activeCategoryId,
  onSelect,
  onOpenFilter,
}: CategoryChipsProps): ReactNode {
  const { scrollRef, measureOption } = useSelectionScroll(
    activeCategoryId,
    activeChipInset,
  );
  return (
    <Row style={styles.bar}>
      <Column fill>
        <ChipBar ref={scrollRef}>
          {categories.map(({ id, name }) => (
            <Chip
              key={id}
              role="radio"
              label={name}
              isSelected={id === activeCategoryId}
              onPress={() => onSelect(id)}
              onLayout={event => measureOption(id, event)}
            />
          ))}
        </ChipBar>
      </Column>
      <View style={styles.filter}>
        <FilterButton onPress={onOpenFilter} />
      </View>
    </Row>
  );
}

function FilterButton({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const { dietFilter, allergenFilter } = useAppSelector(selectSettings);
  const count = allergenFilter.length + (dietFilter === 'none' ? 0 : 1);
  return (
    <View>
      <IconButton
        icon={count > 0 ? 'options' : 'options-outline'}
        label={t('menu.filter.open', { count })}
        variant={count > 0 ? 'tint' : 'plain'}
        onPress={onPress}
      />
      {count > 0 && (
        <CountBadge
          count={count}
          variant="filled"
          style={countBadgeStyles.corner}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  filter: {
    paddingLeft: spacing.xs,
    paddingRight: spacing.sm,
    borderLeftWidth: 1,
    borderLeftColor: colors.border,
  },
});
