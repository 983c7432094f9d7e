import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { OrderEvent } from '../../../api';
import { Card } from '../../../components/Card';
import { Column, Row } from '../../../components/Layout';
import { SectionHeader } from '../../../components/SectionHeader';
import { Text } from '../../../components/Text';
import { useFormatters } from '../../../i18n/formatters';
import { colors, radii, spacing } from '../../../theme';
import { formatEventTitle } from '../supportText';

const dotSize = 10;

export function EventsCard({ events }: { events: OrderEvent[] }): ReactNode {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatters();
  return (
    <Card gap="md">
      <SectionHeader title={t('support.history')} />
      <View>
        {events.map((event, index) => {
          const isLast = index === events.length - 1;
          return (
            <Row key={index} accessible gap="md" align="stretch">
              <Column align="center">
                <View style={styles.dot} />
                {!isLast && <View style={styles.connector} />}
              </Column>
              <Column fill gap="xxs" style={!isLast && styles.spacedEvent}>
                <Text variant="bodyStrong">{formatEventTitle(event)}</Text>
                <Text variant="caption" color="textSecondary">
                  {formatDayAndTime(event.createdAt)} ·{' '}
                  {t(`support.actors.${event.actor}`)}
                </Text>
                {event.reason !== undefined && (
                  <Text>{t('operator.quote', { text: event.reason })}</Text>
                )}
              </Column>
            </Row>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  dot: {
    width: dotSize,
    height: dotSize,
    marginVertical: dotSize / 2,
    borderRadius: radii.round,
    backgroundColor: colors.primary,
  },
  connector: { flex: 1, width: 2, backgroundColor: colors.primaryBorder },
  spacedEvent: { paddingBottom: spacing.md },
});
