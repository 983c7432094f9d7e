import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { capitalizeFirstLetter, useFormatters } from '../../i18n/formatters';
import { useAppSelector } from '../../store/hooks';
import { selectFulfillment } from '../../store/slices/cartSlice';
import { maxBarFontScale, minTouchSize } from '../../theme';

interface DueTimeButtonProps {
  asapAt?: string;
  disabled: boolean;
  onPress: () => void;
}

/** Repeats the due time above Pay, because a long cart pushes `FulfillmentCard` out of the viewport. */
export function DueTimeButton({
  asapAt,
  disabled,
  onPress,
}: DueTimeButtonProps): ReactNode {
  const { t } = useTranslation();
  const { formatDay, formatDayAndTime, formatTime } = useFormatters();
  const { mode, dueAt } = useAppSelector(selectFulfillment);

  function formatDueTime(): string {
    if (dueAt) {
      return formatDayAndTime(dueAt);
    }
    if (mode === 'delivery') {
      return t('cart.pay.fix.chooseTime');
    }
    return asapAt
      ? t('cart.pay.asapAt', {
          day: formatDay(asapAt),
          time: formatTime(asapAt),
        })
      : t('cart.time.asap');
  }

  return (
    <Touchable
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      <Text variant="label" maxFontSizeMultiplier={maxBarFontScale}>
        {capitalizeFirstLetter(formatDueTime())}
      </Text>
      <Text
        variant="captionStrong"
        color="primaryText"
        maxFontSizeMultiplier={maxBarFontScale}
      >
        {t(`cart.pay.changeTime.${mode}`)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, minHeight: minTouchSize },
});
