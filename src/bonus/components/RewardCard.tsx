import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { Reward } from '../../api';
import { Button } from '../../components/Button';
import { cardStyles } from '../../components/Card';
import { Column } from '../../components/Layout';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { OwnerImage } from '../../components/Thumbnail';
import { useAppSelector } from '../../store/hooks';
import { selectIsOffline } from '../../store/slices/connectivitySlice';
import { minTouchSize, radii } from '../../theme';

/** In a narrower window, a long German word would break inside a half-width card. */
const minRegularWindowWidth = 375;

export const rewardImageHeight = 104;

interface RewardCardProps {
  reward: Reward;
  pointBalance: number;
  onRedeem: () => void;
}

export function RewardCard(props: RewardCardProps): ReactNode {
  const { t } = useTranslation();
  const { reward } = props;
  const isCompact = useWindowDimensions().width < minRegularWindowWidth;
  const isOutOfStock = reward.stock === 0;
  return (
    <Column fill style={cardStyles.card}>
      <OwnerImage
        owner={reward}
        fallback="gift-box"
        isDimmed={isOutOfStock}
        style={styles.image}
      />
      <Column
        gap="sm"
        padding={isCompact ? 'sm' : 'md'}
        justify="space-between"
        style={styles.body}
      >
        <Column accessible>
          <Text
            variant={isCompact ? 'captionStrong' : 'bodyStrong'}
            color={isOutOfStock ? 'textSecondary' : 'text'}
          >
            {reward.name}
          </Text>
          <Text
            variant="captionStrong"
            color={isOutOfStock ? 'textSecondary' : 'primaryText'}
          >
            {t('common.pointCount', { count: reward.pointCost })}
          </Text>
          {Boolean(reward.stock) && (
            <Text variant="caption" color="textSecondary">
              {t('bonus.stock', { count: reward.stock })}
            </Text>
          )}
        </Column>
        <RewardAction {...props} />
      </Column>
    </Column>
  );
}

function RewardAction({
  reward,
  pointBalance,
  onRedeem,
}: RewardCardProps): ReactNode {
  const { t } = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);
  if (reward.stock === 0) {
    return (
      <Button
        label={t('bonus.outOfStock')}
        size="medium"
        disabled
        onPress={onRedeem}
      />
    );
  }
  if (pointBalance >= reward.pointCost) {
    return (
      <Button
        label={t('bonus.redeem')}
        accessibilityLabel={t('bonus.redeemReward', { name: reward.name })}
        size="medium"
        disabled={isOffline}
        onPress={onRedeem}
      />
    );
  }
  return (
    <Column gap="xs" justify="center" style={styles.progress}>
      <ProgressBar fraction={pointBalance / reward.pointCost} />
      <Text variant="caption" color="textSecondary">
        {t('bonus.missingPoints', { count: reward.pointCost - pointBalance })}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  image: {
    height: rewardImageHeight,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  body: { flexGrow: 1 },
  progress: { minHeight: minTouchSize },
});
