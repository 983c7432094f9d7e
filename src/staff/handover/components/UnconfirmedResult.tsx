import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { useStackNavigation } from '../../../components/useStackNavigation';
import { ResultCard } from './ResultCard';

/** Leads to the order search, because the code of a collected order finds nothing. */
export function UnconfirmedResult({
  branchId,
}: {
  branchId: string;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <ResultCard tone="warning" status={t('handover.pickup.unconfirmed')}>
      <Text color="textSecondary" align="center">
        {t('handover.pickup.unconfirmedHint')}
      </Text>
      <Button
        label={t('queue.search.title')}
        icon="search"
        variant="tint"
        size="medium"
        onPress={() => navigation.navigate('QueueSearch', { branchId })}
      />
    </ResultCard>
  );
}
