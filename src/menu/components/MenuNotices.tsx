import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useFormatters } from '../../i18n/formatters';
import { useConfig } from '../../store/cachedQueries';
import { spacing } from '../../theme';

interface HiddenItemsNoticeProps {
  count: number;
  onOpenFilter: () => void;
}

export function HiddenItemsNotice({
  count,
  onOpenFilter,
}: HiddenItemsNoticeProps): ReactNode {
  const { t } = useTranslation();
  if (count === 0) {
    return null;
  }
  return (
    <View style={styles.notice}>
      <Notice
        tone="primary"
        icon="options"
        message={t('menu.filter.hidden', { count })}
        action={{ label: t('menu.filter.change'), onPress: onOpenFilter }}
      />
    </View>
  );
}

export function PriceNotice(): ReactNode {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const config = useConfig().data;
  return (
    config && (
      <Text
        variant="caption"
        color="textSecondary"
        align="center"
        style={styles.notice}
      >
        {t('menu.priceNote', { fee: formatPrice(config.feeCents) })}
      </Text>
    )
  );
}

const styles = StyleSheet.create({
  notice: { paddingTop: spacing.lg, paddingHorizontal: spacing.lg },
});
