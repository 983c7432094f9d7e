import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ErrorCode, Slot } from '../../api';
import { Row } from '../../components/Layout';
import { OptionTile } from '../../components/OptionTile';
import { Text } from '../../components/Text';
import { useIsTextLarge } from '../../components/useIsTextLarge';
import { useFormatters } from '../../i18n/formatters';
import { colors, spacing } from '../../theme';

const reasonLabels: Partial<
  Record<ErrorCode, 'full' | 'tooSoon' | 'paused' | 'soldOut'>
> = {
  slot_full: 'full',
  pickup_too_soon: 'tooSoon',
  delivery_too_soon: 'tooSoon',
  item_lead_time: 'tooSoon',
  branch_paused: 'paused',
  item_sold_out: 'soldOut',
  component_sold_out: 'soldOut',
};

interface SlotGridProps {
  slots: Slot[];
  selectedSlot?: Slot;
  onSelect: (slot: Slot) => void;
}

export function SlotGrid({
  slots,
  selectedSlot,
  onSelect,
}: SlotGridProps): ReactNode {
  const width = useIsTextLarge() ? '50%' : '25%';
  return (
    <Row wrap align="stretch" style={styles.grid}>
      {slots.map(slot => (
        <View key={slot.dueAt} style={[styles.cell, { width }]}>
          <SlotTile
            slot={slot}
            isSelected={slot === selectedSlot}
            onPress={() => onSelect(slot)}
          />
        </View>
      ))}
    </Row>
  );
}

interface SlotTileProps {
  slot: Slot;
  isSelected: boolean;
  onPress: () => void;
}

/** A slot with a reason stays pressable, because a tap explains the reason. */
function SlotTile({ slot, isSelected, onPress }: SlotTileProps): ReactNode {
  const { t } = useTranslation();
  const time = useFormatters().formatTime(slot.dueAt);
  const reason =
    slot.reason &&
    t(`cart.slots.reason.${reasonLabels[slot.reason] ?? 'unavailable'}`);
  const isChosen = isSelected && !reason;
  const freeColor = isChosen ? 'textInverse' : 'text';
  return (
    <OptionTile
      accessibilityLabel={reason ? `${time}, ${reason}` : time}
      isSelected={isSelected}
      onPress={onPress}
      style={[
        styles.tile,
        isChosen && styles.chosen,
        slot.reason && styles.unavailable,
      ]}
    >
      <Text variant="bodyStrong" color={reason ? 'textSecondary' : freeColor}>
        {time}
      </Text>
      {reason !== undefined && (
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {reason}
        </Text>
      )}
    </OptionTile>
  );
}

const styles = StyleSheet.create({
  grid: { margin: -spacing.xs },
  cell: { padding: spacing.xs },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: 0,
    paddingVertical: spacing.xxs,
  },
  chosen: { backgroundColor: colors.primaryFill },
  unavailable: { backgroundColor: colors.surfaceMuted },
});
