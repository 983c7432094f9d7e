import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { OpeningRanges } from '../../../api';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useIsTextLarge } from '../../../components/useIsTextLarge';
import { spacing } from '../../../theme';
import { formatOpeningRange } from '../openingRanges';

interface HoursRowProps {
  title: string;
  ranges?: OpeningRanges;
  /** Renders the ranges below `title`, even if they would fit beside it. */
  isStacked?: boolean;
  onPress: () => void;
}

export function HoursRow({
  title,
  ranges = [],
  isStacked = false,
  onPress,
}: HoursRowProps): ReactNode {
  const { t } = useTranslation();
  const isTextLarge = useIsTextLarge();
  const isClosed = ranges.length === 0;
  const rangeTexts = isClosed
    ? [t('branchControls.hours.closed')]
    : ranges.map(formatOpeningRange);
  return (
    <Touchable
      aria-label={`${title}: ${rangeTexts.join(', ')}`}
      onPress={() => onPress()}
    >
      <Row gap="sm" style={styles.row}>
        <Row fill wrap justify="space-between" style={styles.texts}>
          <Text
            variant="label"
            style={[
              styles.title,
              (isStacked || isTextLarge) && styles.fullWidth,
            ]}
          >
            {title}
          </Text>
          <Column>
            {rangeTexts.map(text => (
              <Text
                key={text}
                color={isClosed ? 'textSecondary' : 'text'}
                style={styles.range}
              >
                {text}
              </Text>
            ))}
          </Column>
        </Row>
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 50,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
  },
  texts: { columnGap: spacing.sm },
  title: { flexShrink: 1 },
  fullWidth: { width: '100%' },
  range: { fontVariant: ['tabular-nums'] },
});
