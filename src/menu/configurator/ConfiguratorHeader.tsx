import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { clamp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Component } from '../../api';
import { BrandGradient } from '../../components/BrandGradient';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Layout';
import { OfflineBanner } from '../../components/OfflineBanner';
import { ScreenStatusBar } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useStackNavigation } from '../../components/useStackNavigation';
import { minTouchSize, radii, spacing } from '../../theme';
import { SnackPreview } from './SnackPreview';

/** The height that the title, the steps, one row of components and the footer need. */
const controlsHeight = 430;
const minPreviewHeight = 96;
const maxPreviewHeight = 244;

export function ConfiguratorHeader({
  components,
}: {
  components: Component[];
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const insets = useSafeAreaInsets();
  const { height, fontScale } = useWindowDimensions();
  const previewHeight = clamp(
    Math.min(height - controlsHeight * fontScale, height * 0.29),
    minPreviewHeight,
    maxPreviewHeight,
  );
  return (
    <BrandGradient
      variant="artwork"
      style={[styles.header, { paddingTop: insets.top + spacing.xs }]}
    >
      <ScreenStatusBar barStyle="dark-content" />
      <Row style={styles.titleRow}>
        <IconButton
          icon="close"
          label={t('common.close')}
          onPress={navigation.goBack}
        />
        <Text
          fill
          variant="heading"
          role="heading"
          align="center"
          style={styles.title}
        >
          {t('configurator.title')}
        </Text>
      </Row>
      <OfflineBanner />
      <SnackPreview components={components} height={previewHeight} />
    </BrandGradient>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingBottom: spacing.sm,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
  },
  titleRow: { paddingHorizontal: 6 },
  title: { marginRight: minTouchSize },
});
