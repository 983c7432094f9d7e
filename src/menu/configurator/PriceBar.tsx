import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Button, type ButtonProps } from '../../components/Button';
import { Icon, type IconName } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useFormatters } from '../../i18n/formatters';
import { maxBarFontScale } from '../../theme';

const minWidthForStepLabel = 375;

/** Moves to another step. A narrow bar shows only its icon. */
export interface StepButton {
  label: string;
  icon: IconName;
  onPress: () => void;
}

export interface PriceBarProps {
  priceCents: number;
  mainButton: ButtonProps;
  stepButton?: StepButton;
  isExpanded: boolean;
  onPressPrice: () => void;
}

export function PriceBar({
  priceCents,
  mainButton,
  stepButton,
  isExpanded,
  onPressPrice,
}: PriceBarProps): ReactNode {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const price = useFormatters().formatPrice(priceCents);
  const hasStepLabel = width / fontScale >= minWidthForStepLabel;
  return (
    <Row wrap gap="sm" justify="flex-end">
      <Touchable
        aria-label={t('configurator.showSummary', { price })}
        aria-expanded={isExpanded}
        onPress={() => onPressPrice()}
        style={styles.price}
      >
        <Row gap="xs">
          <Text
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={maxBarFontScale}
          >
            {t('configurator.price')}
          </Text>
          <Icon
            name={isExpanded ? 'chevron-down' : 'chevron-up'}
            size={14}
            color="textSecondary"
          />
        </Row>
        <Text variant="title" maxFontSizeMultiplier={maxBarFontScale}>
          {price}
        </Text>
      </Touchable>
      <Row gap="sm">
        {stepButton && hasStepLabel && (
          <Button
            label={stepButton.label}
            variant="secondary"
            onPress={stepButton.onPress}
          />
        )}
        {stepButton && !hasStepLabel && (
          <IconButton {...stepButton} variant="muted" />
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
