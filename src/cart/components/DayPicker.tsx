import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
// On Android, the sheet's pan gesture would block React Native's own ScrollView.
import { ScrollView } from 'react-native-gesture-handler';
import type { SlotDay } from '../../api';
import { OptionTile } from '../../components/OptionTile';
import { Text } from '../../components/Text';
import { capitalizeFirstLetter, useFormatters } from '../../i18n/formatters';
import { useSelectionScroll } from '../../menu/useSelectionScroll';
import { colors, spacing } from '../../theme';

const minTileWidth = 74;
/** Keeps the two dates before the selected one in view. */
const selectedTileInset = spacing.lg + 2 * (minTileWidth + spacing.sm);

interface DayPickerProps {
  /** Starts with the server's current date. */
  days: SlotDay[];
  selectedDate?: string;
  onSelect: (date: string) => void;
}

export function DayPicker({
  days,
  selectedDate,
  onSelect,
}: DayPickerProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatPattern } = useFormatters();
  const { scrollRef, measureOption } = useSelectionScroll(
    selectedDate,
    selectedTileInset,
  );
  const relativeNames = [t('common.today'), t('common.tomorrow')];

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.content}
    >
      {days.map(({ date, isOpen }, dayIndex) => (
        <View key={date} onLayout={event => measureOption(date, event)}>
          <OptionTile
            isSelected={date === selectedDate}
            onPress={() => onSelect(date)}
            style={[styles.tile, !isOpen && styles.closed]}
          >
            <Text
              variant="bodyStrong"
              color={isOpen ? 'text' : 'textSecondary'}
            >
              {capitalizeFirstLetter(
                relativeNames[dayIndex] ?? formatPattern(date, 'ddd'),
              )}
            </Text>
            <Text variant="caption" color="textSecondary">
              {isOpen ? formatDate(date) : t('cart.slots.closed')}
            </Text>
          </OptionTile>
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, marginHorizontal: -spacing.lg },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  tile: {
    minWidth: minTileWidth,
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
  },
  closed: { backgroundColor: colors.surfaceMuted },
});
