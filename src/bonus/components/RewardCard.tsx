import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Reward } from '../../api';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { cardStyles } from '../../components/Card';
import { Column } from '../../components/Layout';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { OwnerImage } from '../../components/Thumbnail';
import { useAppSelector } from '../../store/hooks';
import { selectIsOffline } from '../../store/slices/connectivitySlice';
import { minTouchSize, radii, spacing } from '../../theme';

interface RewardCardProps {
  reward: Reward;
  pointBalance: number;
  onRedeem: () => void;
}

export function RewardCard(props: RewardCardProps): ReactNode {
  const { t } = useTranslation();
  const { reward } = props;
  const isOutOfStock = reward.stock === 0;
  return (
    <Column fill style={cardStyles.card}>
      <OwnerImage
        owner={reward}
        fallback="gift-box"
        isDimmed={isOutOfStock}
        style={styles.image}
      />
      <Column gap="sm" padding="md" justify="space-between" style={styles.body}>
        <Column accessible>
          <Text
            variant="bodyStrong"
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
        </Column>
        <RewardAction {...props} />
      </Column>
      {Boolean(reward.stock) && (
        <View style={styles.stock}>
          <Badge
            tone="warning"
            label={t('bonus.stock', { count: reward.stock })}
          />
        </View>
      )}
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
    height: 104,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  body: { flexGrow: 1 },
  stock: { position: 'absolute', top: spacing.sm, left: spacing.sm },
  progress: { minHeight: minTouchSize },
});
