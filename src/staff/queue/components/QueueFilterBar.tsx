import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import {
  colors,
  maxBarFontScale,
  minTouchSize,
  radii,
  spacing,
} from '../../../theme';
import {
  queueFilters,
  type QueueFilter,
  type QueueGroups,
} from '../queueRules';

interface QueueFilterBarProps {
  groups: QueueGroups;
  value: QueueFilter;
  onChange: (filter: QueueFilter) => void;
}

/** Renders each count above its label, so that all four filters fit a narrow phone without scrolling. */
export function QueueFilterBar({
  groups,
  value,
  onChange,
}: QueueFilterBarProps): ReactNode {
  const filters = queueFilters.filter(
    filter => filter !== 'new' || groups.new.length > 0,
  );
  return (
    <Row role="radiogroup" gap="sm" align="stretch" style={styles.bar}>
      {filters.map(filter => (
        <FilterButton
          key={filter}
          filter={filter}
          orderCount={groups[filter].length}
          isSelected={filter === value}
          onPress={() => onChange(filter)}
        />
      ))}
    </Row>
  );
}

interface FilterButtonProps {
  filter: QueueFilter;
  orderCount: number;
  isSelected: boolean;
  onPress: () => void;
}

function FilterButton({
  filter,
  orderCount,
  isSelected,
  onPress,
}: FilterButtonProps): ReactNode {
  const { t } = useTranslation();
  const label = t(`queue.filter.${filter}`);
  const isNew = filter === 'new';
  const unselectedColor = isNew ? 'warning' : 'text';
  const color = isSelected ? 'textInverse' : unselectedColor;
  return (
    <Touchable
      role="radio"
      aria-label={`${label} · ${orderCount}`}
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        styles.button,
        isNew && styles.new,
        isSelected && styles.selected,
      ]}
    >
      <Row gap="xs">
        {isNew && <Icon name="notifications" size={14} color={color} />}
        <Text
          variant="label"
          color={color}
          maxFontSizeMultiplier={maxBarFontScale}
        >
          {orderCount}
        </Text>
      </Row>
      <Text
        variant="captionStrong"
        color={color}
        maxFontSizeMultiplier={maxBarFontScale}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    maxWidth: 512,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  button: {
    flexGrow: 1,
    minWidth: minTouchSize,
    minHeight: minTouchSize,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.xxs,
    paddingBottom: spacing.xs,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  new: { borderColor: colors.warning, backgroundColor: colors.warningTint },
  selected: {
    borderColor: colors.primaryFill,
    backgroundColor: colors.primaryFill,
  },
});
