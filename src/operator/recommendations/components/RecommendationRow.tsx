import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  useUpdateRecommendationMutation,
  type Recommendation,
  type RecommendationStatus,
} from '../../../api';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Column } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import { Thumbnail } from '../../../components/Thumbnail';
import { showErrorToast, showToast } from '../../../components/Toast';
import { useIsTextLarge } from '../../../components/useIsTextLarge';
import { useFormatters } from '../../../i18n/formatters';
import { spacing, type Tone } from '../../../theme';
import { RowDetails } from '../../components/RowDetails';

const statusTones: Record<RecommendationStatus, Tone> = {
  new: 'warning',
  contacted: 'info',
  closed: 'neutral',
};

interface RecommendationRowProps {
  recommendation: Recommendation;
  onPress: () => void;
}

export function RecommendationRow({
  recommendation,
  onPress,
}: RecommendationRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const isTextLarge = useIsTextLarge();
  const { id, shopName, townName, note, status, createdAt } = recommendation;
  const isClosed = status === 'closed';
  return (
    <>
      <ListRow
        title={shopName}
        isDimmed={isClosed}
        leading={
          !isTextLarge && (
            <Thumbnail
              owner={{ illustrationKey: 'storefront' }}
              isDimmed={isClosed}
              size={52}
            />
          )
        }
        subtitle={
          <RowDetails text={`${townName} · ${formatDay(createdAt)}`}>
            <Badge
              tone={statusTones[status]}
              label={t(`operator.recommendation.statuses.${status}`)}
            />
          </RowDetails>
        }
        onPress={onPress}
      />
      {!isClosed && (
        <Column gap="sm" style={styles.footer}>
          {note ? (
            <Text numberOfLines={4}>{t('operator.quote', { text: note })}</Text>
          ) : null}
          <NextStatusButton key={id} recommendation={recommendation} />
        </Column>
      )}
    </>
  );
}

function NextStatusButton({
  recommendation: { id, shopName, status },
}: {
  recommendation: Recommendation;
}): ReactNode {
  const { t } = useTranslation();
  const [updateRecommendation, { isLoading }] =
    useUpdateRecommendationMutation();
  const nextStatus = status === 'new' ? 'contacted' : 'closed';
  const label = t(`operator.recommendation.markAs.${nextStatus}`);

  async function saveNextStatus(): Promise<void> {
    const { error } = await updateRecommendation({
      id,
      recommendationPatch: { status: nextStatus },
    });
    if (error) {
      showErrorToast(error);
    } else {
      showToast(t('common.saved'));
    }
  }

  return (
    <Button
      label={label}
      accessibilityLabel={`${label}: ${shopName}`}
      variant={status === 'new' ? 'tint' : 'secondary'}
      size="medium"
      isBusy={isLoading}
      onPress={saveNextStatus}
    />
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
