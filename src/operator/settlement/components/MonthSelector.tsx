import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Month } from '../../../api';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Layout';
import { LiveText } from '../../../components/LiveText';
import { useFormatters } from '../../../i18n/formatters';
import { colors, radii } from '../../../theme';
import { toMonth } from '../month';

interface MonthSelectorProps {
  month: Month;
  maxMonth: Month;
  onChange: (month: Month) => void;
}

export function MonthSelector({
  month,
  maxMonth,
  onChange,
}: MonthSelectorProps): ReactNode {
  const { t } = useTranslation();
  const { formatPattern } = useFormatters();
  return (
    <Row style={styles.frame}>
      <IconButton
        icon="chevron-back"
        label={t('settlement.previousMonth')}
        onPress={() => onChange(toMonth(month, -1))}
      />
      <LiveText fill variant="label" align="center">
        {formatPattern(month, 'MMMM YYYY')}
      </LiveText>
      <IconButton
        icon="chevron-forward"
        label={t('settlement.nextMonth')}
        disabled={month >= maxMonth}
        onPress={() => onChange(toMonth(month, 1))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radii.input, backgroundColor: colors.surface },
});
