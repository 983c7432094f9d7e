import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, type ActivityIndicatorProps } from 'react-native';
import { colors, type ColorName } from '../theme';

interface SpinnerProps extends Omit<ActivityIndicatorProps, 'color'> {
  color?: ColorName;
}

export function Spinner({
  color = 'primary',
  ...props
}: SpinnerProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={colors[color]}
      {...props}
    />
  );
}
