import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PointEntry } from '../../api';
import type { IconName } from '../../components/Icon';
import { IconCircle } from '../../components/IconCircle';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useFormatters } from '../../i18n/formatters';

const reasonIcons: Record<PointEntry['reason'], IconName> = {
  order: 'bag-check-outline',
  redeem: 'gift-outline',
  reversal: 'arrow-undo-outline',
};

export function PointEntryRow({ entry }: { entry: PointEntry }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatters();
  const isCredit = entry.delta > 0;
  return (
    <Row accessible gap="md" padding="md">
      <IconCircle icon={reasonIcons[entry.reason]} />
      <Column fill>
        <Text variant="bodyStrong">
          {t(`bonus.entry.${entry.reason}`, { label: entry.label })}
        </Text>
        <Text variant="caption" color="textSecondary">
          {formatDate(entry.createdAt)}
        </Text>
      </Column>
      <Text
        variant="label"
        color={isCredit ? 'success' : 'text'}
      >{`${isCredit ? '+' : '−'}\u00a0${formatNumber(Math.abs(entry.delta))}`}</Text>
    </Row>
  );
}
