import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { LocalDate } from '../../../api';
import { toggleValue } from '../../../components/form/toggleValue';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Layout';
import { LiveText } from '../../../components/LiveText';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { toBerlinDate, toBerlinTime } from '../../../i18n/berlinTime';
import { useFormatters } from '../../../i18n/formatters';
import { colors, minTouchSize, radii, spacing } from '../../../theme';
import { daysPerWeek, listCalendarWeeks } from '../calendarWeeks';

export const minCalendarWidth = daysPerWeek * minTouchSize;

const maxCellFontScale = 1.3;

interface DateCalendarProps {
  today: LocalDate;
  value: LocalDate[];
  onChange: (value: LocalDate[]) => void;
}

/** A month grid that selects any number of dates from `today` on. */
export function DateCalendar({
  today,
  value,
  onChange,
}: DateCalendarProps): ReactNode {
  const { t } = useTranslation();
  const { formatPattern } = useFormatters();
  const [visibleDate, setVisibleDate] = useState(value[0] ?? today);
  const visibleMonth = formatPattern(visibleDate, 'YYYY-MM');
  const weeks = listCalendarWeeks(visibleDate);

  function addMonths(monthCount: number): void {
    setVisibleDate(
      toBerlinDate(toBerlinTime(visibleDate).add(monthCount, 'months')),
    );
  }

  return (
    <View style={styles.calendar}>
      <Row>
        <IconButton
          icon="chevron-back"
          label={t('branchControls.overrides.previousMonth')}
          disabled={today.startsWith(visibleMonth)}
          onPress={() => addMonths(-1)}
        />
        <LiveText fill variant="label" align="center">
          {formatPattern(visibleDate, 'MMMM YYYY')}
        </LiveText>
        <IconButton
          icon="chevron-forward"
          label={t('branchControls.overrides.nextMonth')}
          onPress={() => addMonths(1)}
        />
      </Row>
      <Row aria-hidden>
        {weeks[0]?.map(date => (
          <Text
            key={date}
            fill
            variant="caption"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={maxCellFontScale}
          >
            {formatPattern(date, 'dd')}
          </Text>
        ))}
      </Row>
      {weeks.map(week => (
        <Row key={week[0]}>
          {week.map(date => (
            <View key={date} style={styles.cell}>
              {date.startsWith(visibleMonth) && (
                <DateButton
                  date={date}
                  today={today}
                  isSelected={value.includes(date)}
                  onPress={() => onChange(toggleValue(value, date))}
                />
              )}
            </View>
          ))}
        </Row>
      ))}
    </View>
  );
}

interface DateButtonProps {
  date: LocalDate;
  today: LocalDate;
  isSelected: boolean;
  onPress: () => void;
}

function DateButton({
  date,
  today,
  isSelected,
  onPress,
}: DateButtonProps): ReactNode {
  const { formatPattern } = useFormatters();
  const isPast = date < today;
  return (
    <Touchable
      role="checkbox"
      aria-label={formatPattern(date, 'dddd, LL')}
      aria-checked={isSelected}
      disabled={isPast}
      onPress={onPress}
      style={[styles.target, isPast && styles.past]}
    >
      <View
        style={[
          styles.circle,
          date === today && styles.today,
          isSelected && styles.selected,
        ]}
      >
        <Text
          variant="bodyStrong"
          color={isSelected ? 'textInverse' : 'text'}
          maxFontSizeMultiplier={maxCellFontScale}
        >
          {formatPattern(date, 'D')}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // Uses the card's padding, which widens the targets on a narrow phone.
  calendar: { marginHorizontal: -spacing.lg },
  cell: { flex: 1 },
  target: {
    height: minTouchSize,
    alignItems: 'center',
    justifyContent: 'center',
  },
  past: { opacity: 0.3 },
  circle: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  today: { backgroundColor: colors.primaryTint },
  selected: { backgroundColor: colors.primaryFill },
});
