import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Button, type ButtonProps } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useFormatters } from '../../i18n/formatters';

const minWidthForBackLabel = 375;

export interface PriceBarProps {
  priceCents: number;
  mainButton: ButtonProps;
  isExpanded: boolean;
  onPressPrice: () => void;
  onBack?: () => void;
}

export function PriceBar({
  priceCents,
  mainButton,
  isExpanded,
  onPressPrice,
  onBack,
}: PriceBarProps): ReactNode {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const price = useFormatters().formatPrice(priceCents);
  const hasBackLabel = width / fontScale >= minWidthForBackLabel;
  return (
    <Row wrap gap="sm" justify="flex-end">
      <Touchable
        aria-label={t('configurator.showSummary', { price })}
        aria-expanded={isExpanded}
        onPress={() => onPressPrice()}
        style={styles.price}
      >
        <Row gap="xs">
          <Text variant="caption" color="textSecondary">
            {t('configurator.price')}
          </Text>
          <Icon
            name={isExpanded ? 'chevron-down' : 'chevron-up'}
            size={14}
            color="textSecondary"
          />
        </Row>
        <Text variant="title" maxFontSizeMultiplier={1.4}>
          {price}
        </Text>
      </Touchable>
      <Row gap="sm">
        {onBack && hasBackLabel && (
          <Button
            label={t('common.back')}
            variant="secondary"
            onPress={onBack}
          />
        )}
        {onBack && !hasBackLabel && (
          <IconButton
            icon="arrow-back"
            label={t('common.back')}
            variant="muted"
            onPress={onBack}
          />
        )}
        <Button {...mainButton} style={styles.mainButton} />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  price: { flexGrow: 1 },
  mainButton: { minWidth: 124 },
});
