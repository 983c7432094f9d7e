import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { clamp } from 'react-native-reanimated';
import type { Branch } from '../../api';
import { Badge } from '../../components/Badge';
import { cardStyles } from '../../components/Card';
import { IconCircle } from '../../components/IconCircle';
import { Column, Row } from '../../components/Layout';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { OwnerImage } from '../../components/Thumbnail';
import { Touchable } from '../../components/Touchable';
import { useStackNavigation } from '../../components/useStackNavigation';
import { useFormatters } from '../../i18n/formatters';
import type { Coordinates } from '../../services/types';
import { useAppSelector } from '../../store/hooks';
import { selectTownId } from '../../store/selectors';
import { colors, minTouchSize, radii, spacing } from '../../theme';
import { calculateDistanceMeters, roundDistance } from '../distance';
import { useBranchStatus, type BranchStatus } from '../useBranchStatus';
import type { FavoriteBranches } from '../useFavoriteBranches';
import { FavoriteButton } from './FavoriteButton';

const skeletonCardCount = 3;
/** The height of the header, the filters, a card's text, the live order card and the tab bar. */
const reservedHeight = 488;
const minCoverHeight = 80;
const maxCoverHeight = 138;
const minWidthForDeliveryLabel = 360;

interface BranchCardProps {
  branch: Branch;
  favorites: FavoriteBranches;
  position: Coordinates | null;
}

/** In a short window, a lower cover keeps the first branch's text above the live order card. */
function useCoverHeight(): number {
  const { height } = useWindowDimensions();
  return clamp(height - reservedHeight, minCoverHeight, maxCoverHeight);
}

export function BranchCard({
  branch,
  favorites,
  position,
}: BranchCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const navigation = useStackNavigation();
  const isInOtherTown = useAppSelector(selectTownId) !== branch.townId;
  const status = useBranchStatus(branch);
  const coverHeight = useCoverHeight();
  const isNarrow = useWindowDimensions().width < minWidthForDeliveryLabel;
  const distance =
    position && roundDistance(calculateDistanceMeters(position, branch));
  const details = [
    isInOtherTown ? `${branch.street}, ${branch.townName}` : branch.street,
    distance &&
      t(`shops.distance.${distance.unit}`, {
        value: formatNumber(distance.value),
      }),
    status.pickupHint,
  ];
  return (
    <View style={[cardStyles.card, styles.card]}>
      <Touchable
        onPress={() => navigation.navigate('Menu', { branchId: branch.id })}
      >
        <OwnerImage
          owner={branch}
          fallback="storefront"
          style={[styles.cover, { height: coverHeight }]}
        />
        <Column gap="xxs" style={styles.body}>
          <Row wrap={!isNarrow} justify="space-between" style={styles.titleRow}>
            <Text variant="label" style={styles.shrinking}>
              {branch.name}
            </Text>
            {branch.offersDelivery && <DeliveryBadge isCompact={isNarrow} />}
          </Row>
          <Text color="textSecondary">
            {details.filter(Boolean).join(' · ')}
          </Text>
        </Column>
        <StatusBadge status={status} />
      </Touchable>
      <FavoriteButton
        branch={branch}
        favorites={favorites}
        variant="onImage"
        style={styles.favoriteButton}
      />
    </View>
  );
}

/** `isCompact` shows only the icon, which fits beside the branch's name. */
function DeliveryBadge({ isCompact }: { isCompact: boolean }): ReactNode {
  const { t } = useTranslation();
  const label = t('common.orderMode.delivery');
  return isCompact ? (
    <View role="img" aria-label={label}>
      <IconCircle icon="bicycle" size={28} />
    </View>
  ) : (
    <Badge label={label} tone="primary" icon="bicycle" />
  );
}

function StatusBadge({ status }: { status: BranchStatus }): ReactNode {
  return (
    <View style={styles.statusContainer}>
      <Row style={styles.status}>
        <View
          style={[
            styles.indicator,
            { backgroundColor: colors[`${status.tone}Indicator`] },
          ]}
        />
        <Text
          variant="captionStrong"
          color="textInverse"
          style={styles.shrinking}
        >
          {status.label}
        </Text>
      </Row>
    </View>
  );
}

export function BranchListSkeleton(): ReactNode {
  const coverHeight = useCoverHeight();
  return (
    <Skeleton>
      {Array.from({ length: skeletonCardCount }, (_, index) => (
        <View key={index} style={cardStyles.card}>
          <View
            style={[
              styles.cover,
              styles.skeletonCover,
              { height: coverHeight },
            ]}
          />
          <Column gap="sm" padding="lg">
            <SkeletonBlock width="55%" height={16} />
            <SkeletonBlock width="80%" height={12} />
          </Column>
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
  cover: {
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  skeletonCover: { backgroundColor: colors.border },
  body: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  titleRow: { columnGap: spacing.sm, rowGap: spacing.xs },
  shrinking: { flexShrink: 1 },
  statusContainer: {
    position: 'absolute',
    top: 10,
    left: 10,
    right: minTouchSize + spacing.md,
    alignItems: 'flex-start',
  },
  status: {
    maxWidth: '100%',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.input,
    backgroundColor: colors.scrim,
  },
  indicator: { width: 8, height: 8, borderRadius: radii.round },
  favoriteButton: { position: 'absolute', top: 6, right: 6 },
});
