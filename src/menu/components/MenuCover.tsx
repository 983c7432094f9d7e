import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  clamp,
  useAnimatedStyle,
  useReducedMotion,
  type SharedValue,
} from 'react-native-reanimated';
import type { Branch } from '../../api';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { OwnerImage } from '../../components/Thumbnail';
import { BranchStatusText } from '../../shops/components/BranchStatusText';
import {
  colors,
  gradients,
  minTouchSize,
  radii,
  spacing,
  typography,
} from '../../theme';
import type { LayoutHandler } from '../useMeasuredHeight';

interface MenuCoverProps {
  branch: Branch;
  /** The height of the image above the branch's name. */
  height: number;
  scrollOffset: SharedValue<number>;
  onOpenBranch: () => void;
  onLayout: LayoutHandler;
}

export function MenuCover({
  branch,
  height,
  scrollOffset,
  onOpenBranch,
  onLayout,
}: MenuCoverProps): ReactNode {
  const { t } = useTranslation();
  const isScheduledOnly = !branch.isOpen || Boolean(branch.pausedUntil);
  const parallaxFactor = useReducedMotion() ? 0 : 0.5;
  const parallaxStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: clamp(scrollOffset.get(), 0, height) * parallaxFactor },
    ],
  }));
  return (
    <View onLayout={onLayout}>
      <View style={styles.frame}>
        <Animated.View style={parallaxStyle}>
          <OwnerImage
            owner={branch}
            fallback="storefront"
            style={{ height: height + radii.sheet }}
          />
          <LinearGradient colors={gradients.coverShade} style={styles.shade} />
        </Animated.View>
      </View>
      <Column style={styles.summary}>
        <Row align="flex-start">
          <Text fill variant="title" role="heading" style={styles.name}>
            {branch.name}
          </Text>
          <IconButton
            icon="information-circle-outline"
            label={t('menu.branch.open')}
            variant="subtle"
            onPress={onOpenBranch}
            style={styles.infoButton}
          />
        </Row>
        <Column gap="sm" style={styles.status}>
          <BranchStatusText branch={branch} hasPickupHint={!isScheduledOnly} />
          {isScheduledOnly && (
            <Notice
              tone="warning"
              icon="time"
              message={t('menu.branch.scheduledOnly')}
            />
          )}
        </Column>
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  shade: { position: 'absolute', width: '100%', height: '55%' },
  summary: {
    marginTop: -radii.sheet,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  // Centres the first line on the info button.
  name: { paddingVertical: (minTouchSize - typography.title.lineHeight) / 2 },
  infoButton: { marginRight: -spacing.sm },
  status: { marginTop: -spacing.xxs },
});
