import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { Column, Row } from '../../components/Layout';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { colors, radii, spacing } from '../../theme';
import { maxStepCount } from '../orderState';
import { HeroBackground, heroOverlap } from './OrderHero';

export function OrderDetailSkeleton(): ReactNode {
  return (
    <Column fill>
      <HeroBackground>
        <Column gap="md" justify="center" style={styles.heroText}>
          <View style={[styles.heroBlock, styles.headline]} />
          <View style={[styles.heroBlock, styles.subline]} />
        </Column>
      </HeroBackground>
      <Column fill style={styles.cards}>
        <View style={styles.cardBackground} />
        <Skeleton>
          <TimelineSkeleton />
          <BranchSkeleton />
          <SummarySkeleton />
        </Skeleton>
      </Column>
    </Column>
  );
}

function TimelineSkeleton(): ReactNode {
  return (
    <Card>
      <Row>
        {Array.from({ length: maxStepCount }, (_, stepIndex) => (
          <Column key={stepIndex} fill gap="sm" align="center">
            <SkeletonBlock width={30} height={30} radius={radii.round} />
            <SkeletonBlock width="70%" height={10} />
            <SkeletonBlock width="45%" height={10} />
          </Column>
        ))}
      </Row>
    </Card>
  );
}

function BranchSkeleton(): ReactNode {
  return (
    <Card padding="md">
      <Row gap="md">
        <SkeletonBlock width={48} height={48} />
        <Column fill gap="sm">
          <SkeletonBlock width="70%" height={16} />
          <SkeletonBlock width="40%" height={12} />
          <SkeletonBlock width="55%" height={12} />
        </Column>
      </Row>
    </Card>
  );
}

function SummarySkeleton(): ReactNode {
  return (
    <Card gap="md">
      {Array.from({ length: 3 }, (_, lineIndex) => (
        <Row key={lineIndex} gap="md">
          <SkeletonBlock width={40} height={40} />
          <Column fill>
            <SkeletonBlock width="65%" height={14} />
          </Column>
          <SkeletonBlock width={44} height={14} />
        </Row>
      ))}
      <Divider />
      <Row justify="space-between">
        <SkeletonBlock width="45%" height={18} />
        <SkeletonBlock width={60} height={18} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  heroText: { flexGrow: 1, paddingBottom: spacing.lg },
  heroBlock: {
    borderRadius: radii.input,
    backgroundColor: colors.overlayLight,
  },
  headline: { width: '55%', height: 28 },
  subline: { width: '40%', height: 14 },
  // `Skeleton` adds a padding of `spacing.lg`.
  cards: { marginTop: -heroOverlap - spacing.lg },
  // The pulse makes the first card translucent, and the gradient must not show through it.
  cardBackground: {
    position: 'absolute',
    top: spacing.lg,
    right: spacing.lg,
    bottom: 0,
    left: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.background,
  },
});
