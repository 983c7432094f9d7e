import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { DailySales } from '../../../api';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/Layout';
import { SectionHeader } from '../../../components/SectionHeader';
import { LiveText } from '../../../components/LiveText';
import { capitalizeFirstLetter, useFormatters } from '../../../i18n/formatters';
import { calculateAxisMaximum } from '../chartScale';
import { SalesPlot } from './SalesPlot';

/** The buttons step through the days, since a bar is too narrow for a thumb or a screen reader. */
export function SalesChart({ days }: { days: DailySales[] }): ReactNode {
  const { t } = useTranslation();
  const { formatDay, formatPrice } = useFormatters();
  const maxCents = Math.max(...days.map(day => day.salesCents));
  const maxIndex = days.findIndex(day => day.salesCents === maxCents);
  const [selectedIndex, setSelectedIndex] = useState(maxIndex);
  const selectedDay = days[selectedIndex];
  const dayText = capitalizeFirstLetter(formatDay(selectedDay?.date));

  return (
    <Card gap="sm">
      <SectionHeader title={t('settlement.chart.title')} />
      <Row>
        <Column fill accessible>
          <LiveText variant="caption" color="textSecondary">
            {selectedIndex === maxIndex
              ? `${dayText} · ${t('settlement.chart.bestDay')}`
              : dayText}
          </LiveText>
          <LiveText variant="label">
            {formatPrice(selectedDay?.salesCents ?? 0)}
          </LiveText>
        </Column>
        <IconButton
          icon="chevron-back"
          variant="muted"
          label={t('settlement.chart.previousDay')}
          disabled={selectedIndex === 0}
          onPress={() => setSelectedIndex(selectedIndex - 1)}
        />
        <IconButton
          icon="chevron-forward"
          variant="muted"
          label={t('settlement.chart.nextDay')}
          disabled={selectedIndex === days.length - 1}
          onPress={() => setSelectedIndex(selectedIndex + 1)}
        />
      </Row>
      <View
        accessible
        role="img"
        aria-label={t('settlement.chart.description', {
          day: formatDay(days[maxIndex]?.date),
          amount: formatPrice(maxCents),
        })}
      >
        <SalesPlot
          days={days}
          axisMaximumCents={calculateAxisMaximum(maxCents)}
          selectedIndex={selectedIndex}
          onSelect={setSelectedIndex}
        />
      </View>
    </Card>
  );
}
