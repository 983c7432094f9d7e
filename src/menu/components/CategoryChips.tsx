import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import type { Category } from '../../api';
import { Chip, ChipBar } from '../../components/Chip';
import { CountBadge, countBadgeStyles } from '../../components/CountBadge';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Layout';
import { useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/slices/settingsSlice';
import { colors, spacing } from '../../theme';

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
  activeCategoryId = '',
  onSelect,
  onOpenFilter,
}: CategoryChipsProps): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const isMotionReduced = useReducedMotion();
  const [chipOffsets, setChipOffsets] = useState<Record<string, number>>({});
  const activeOffset = chipOffsets[activeCategoryId] ?? 0;

  useEffect(() => {
    scrollRef.current?.scrollTo({
      x: Math.max(activeOffset - activeChipInset, 0),
      animated: !isMotionReduced,
    });
  }, [activeOffset, isMotionReduced]);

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
              onLayout={({ nativeEvent: { layout } }) =>
                setChipOffsets(offsets => ({ ...offsets, [id]: layout.x }))
              }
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
