import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useFormatters } from '../i18n/formatters';
import { useAppSelector } from '../store/hooks';
import {
  selectIsOffline,
  selectLastResponseAtMs,
} from '../store/slices/connectivitySlice';
import { colors, spacing } from '../theme';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

/** Renders nothing while online. `ScreenHeader` and `GradientHeader` include it. */
export function OfflineBanner({
  style,
}: {
  style?: StyleProp<ViewStyle>;
}): ReactNode {
  const { t } = useTranslation();
  const { formatShortDayAndTime } = useFormatters();
  const isOffline = useAppSelector(selectIsOffline);
  const lastResponseAtMs = useAppSelector(selectLastResponseAtMs);
  if (!isOffline) {
    return null;
  }
  return (
    <Row gap="sm" style={[styles.banner, style]}>
      <Icon name="cloud-offline-outline" size={18} color="textInverse" />
      <Text fill role="alert" variant="bodyStrong" color="textInverse">
        {t('common.offline')}{' '}
        {lastResponseAtMs !== null && (
          <Text color="textInverse">
            {t('common.lastOnline', {
              time: formatShortDayAndTime(lastResponseAtMs),
            })}
          </Text>
        )}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    backgroundColor: colors.text,
  },
});
