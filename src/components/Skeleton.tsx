import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { colors, radii, spacing, type SpacingName } from '../theme';
import { Card } from './Card';
import { Column, Row } from './Layout';

const pulseDurationMs = 800;

/** Pulses the `SkeletonBlock`s inside it while a screen first loads. */
export function Skeleton({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(
      withRepeat(withTiming(0.55, { duration: pulseDurationMs }), -1, true),
    );
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.container, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  width?: DimensionValue;
  height: number;
  radius?: number;
}

export function SkeletonBlock({
  width = '100%',
  height,
  radius = radii.input,
}: SkeletonBlockProps): ReactNode {
  return (
    <View style={[styles.block, { width, height, borderRadius: radius }]} />
  );
}

export function ListSkeleton({
  rowCount = 6,
}: {
  rowCount?: number;
}): ReactNode {
  return (
    <Skeleton>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} padding="md">
          <Row gap="md">
            <SkeletonBlock width={56} height={56} />
            <Column fill gap="sm">
              <SkeletonBlock width="55%" height={16} />
              <SkeletonBlock width="80%" height={12} />
            </Column>
          </Row>
        </Card>
      ))}
    </Skeleton>
  );
}

interface GridSkeletonProps {
  columnCount: number;
  rowCount: number;
  tileHeight: number;
  gap: SpacingName;
}

/** For a parent that already has the standard gutter. */
export function GridSkeleton({
  columnCount,
  rowCount,
  tileHeight,
  gap,
}: GridSkeletonProps): ReactNode {
  return (
    <View style={styles.grid}>
      <Skeleton>
        <Row gap={gap}>
          {Array.from({ length: columnCount }, (_column, columnIndex) => (
            <Column key={columnIndex} fill gap={gap}>
              {Array.from({ length: rowCount }, (_row, rowIndex) => (
                <SkeletonBlock key={rowIndex} height={tileHeight} />
              ))}
            </Column>
          ))}
        </Row>
      </Skeleton>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    flexShrink: 1,
    gap: spacing.md,
    padding: spacing.lg,
    overflow: 'hidden',
  },
  grid: { margin: -spacing.lg },
  block: { backgroundColor: colors.border },
});
