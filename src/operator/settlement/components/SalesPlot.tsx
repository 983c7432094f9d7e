import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import type { DailySales } from '../../../api';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { useFormatters } from '../../../i18n/formatters';
import { colors, spacing, typography } from '../../../theme';
import { findBarIndex } from '../chartScale';

const plotHeight = 140;
const gridFractions = [1, 0.5, 0];
const labelIntervalDays = 7;
const dayLabelWidth = 32;
const maxLabelFontScale = 1.3;

interface SalesPlotProps {
  days: DailySales[];
  axisMaximumCents: number;
  selectedIndex: number;
  onSelect: (index: number) => void;
}

/** Draws one bar a day. A tap or a drag selects the bar under the finger. */
export function SalesPlot({
  days,
  axisMaximumCents,
  selectedIndex,
  onSelect,
}: SalesPlotProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const [plotWidth, setPlotWidth] = useState(1);

  function selectTouchedBar({ nativeEvent }: GestureResponderEvent): void {
    onSelect(findBarIndex(nativeEvent.locationX, plotWidth, days.length));
  }

  return (
    <Row gap="sm" align="flex-start">
      <Column justify="space-between" align="flex-end" style={styles.axis}>
        {gridFractions.map(fraction => (
          <Text
            key={fraction}
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={maxLabelFontScale}
          >
            {t('settlement.chart.euros', {
              amount: formatNumber((axisMaximumCents * fraction) / 100),
            })}
          </Text>
        ))}
      </Column>
      <Column fill>
        <Row
          align="flex-end"
          style={styles.plot}
          onLayout={event => setPlotWidth(event.nativeEvent.layout.width)}
          onStartShouldSetResponder={() => true}
          onResponderGrant={selectTouchedBar}
          onResponderMove={selectTouchedBar}
        >
          {gridFractions.map(fraction => (
            <View
              key={fraction}
              style={[styles.gridLine, { bottom: fraction * plotHeight }]}
            />
          ))}
          {days.map(({ date, salesCents }, index) => (
            <View
              key={date}
              style={[
                styles.bar,
                salesCents === 0 && styles.emptyBar,
                index === selectedIndex && styles.selectedBar,
                { height: (salesCents / axisMaximumCents) * plotHeight },
              ]}
            />
          ))}
        </Row>
        <View style={styles.dayLabels}>
          {days.map(
            ({ date }, index) =>
              index % labelIntervalDays === 0 && (
                <Text
                  key={date}
                  variant="caption"
                  color="textSecondary"
                  align="center"
                  maxFontSizeMultiplier={maxLabelFontScale}
                  style={[
                    styles.dayLabel,
                    { left: `${((index + 0.5) / days.length) * 100}%` },
                  ]}
                >
                  {index + 1}
                </Text>
              ),
          )}
        </View>
      </Column>
    </Row>
  );
}

const labelHeight = typography.caption.lineHeight;

const styles = StyleSheet.create({
  axis: { height: plotHeight + labelHeight },
  // With `box-only`, a touch's `locationX` is relative to the plot and not to a bar.
  plot: {
    height: plotHeight,
    marginTop: labelHeight / 2,
    pointerEvents: 'box-only',
  },
  gridLine: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 1,
    backgroundColor: colors.border,
  },
  bar: {
    flex: 1,
    minHeight: 2,
    marginHorizontal: 1,
    borderTopLeftRadius: 3,
    borderTopRightRadius: 3,
    backgroundColor: colors.primary,
  },
  emptyBar: { backgroundColor: colors.controlOff },
  selectedBar: { backgroundColor: colors.text },
  dayLabels: { height: labelHeight, marginTop: spacing.xs },
  dayLabel: {
    position: 'absolute',
    width: dayLabelWidth,
    marginLeft: -dayLabelWidth / 2,
  },
});
