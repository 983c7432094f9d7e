import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
// On Android, the sheet's pan gesture would block React Native's own ScrollView.
import { ScrollView } from 'react-native-gesture-handler';
import type { SlotDay } from '../../api';
import { OptionTile } from '../../components/OptionTile';
import { Text } from '../../components/Text';
import { capitalizeFirstLetter, useFormatters } from '../../i18n/formatters';
import { colors, spacing } from '../../theme';

const minTileWidth = 74;

interface DayPickerProps {
  /** Starts with the server's current date. */
  days: SlotDay[];
  selectedDate?: string;
  onSelect: (date: string) => void;
}

/** Keeps the two dates before the selected one in view. */
function calculateScrollOffset(tileOffset: number): number {
  return Math.max(tileOffset - spacing.lg - 2 * (minTileWidth + spacing.sm), 0);
}

export function DayPicker({
  days,
  selectedDate,
  onSelect,
}: DayPickerProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatPattern } = useFormatters();
  const scrollRef = useRef<ScrollView>(null);
  const tileOffsetsRef = useRef(new Map<string | undefined, number>());
  const relativeNames = [t('common.today'), t('common.tomorrow')];

  useEffect(() => {
    const tileOffset = tileOffsetsRef.current.get(selectedDate);
    if (tileOffset !== undefined) {
      scrollRef.current?.scrollTo({ x: calculateScrollOffset(tileOffset) });
    }
  }, [selectedDate]);

  function handleTileLayout(
    date: string,
    { nativeEvent }: LayoutChangeEvent,
  ): void {
    tileOffsetsRef.current.set(date, nativeEvent.layout.x);
    if (date === selectedDate) {
      scrollRef.current?.scrollTo({
        x: calculateScrollOffset(nativeEvent.layout.x),
        animated: false,
      });
    }
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.content}
    >
      {days.map(({ date, isOpen }, dayIndex) => (
        <View key={date} onLayout={event => handleTileLayout(date, event)}>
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
  bar: { marginHorizontal: -spacing.lg },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  tile: {
    minWidth: minTileWidth,
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
  },
  closed: { backgroundColor: colors.surfaceMuted },
});
