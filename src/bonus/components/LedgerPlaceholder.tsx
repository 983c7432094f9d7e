import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { QueryState } from '../../api';
import { getErrorText } from '../../components/errorText';
import { Notice } from '../../components/Notice';
import { ListSkeleton } from '../../components/Skeleton';
import { spacing } from '../../theme';

/** Shown in place of the ledger while it is loading, empty or unavailable. */
export function LedgerPlaceholder({
  query,
}: {
  query: QueryState<unknown>;
}): ReactNode {
  const { t } = useTranslation();
  if (query.data) {
    return (
      <Notice
        tone="primary"
        icon="bag-check"
        message={t('bonus.emptyLedger')}
      />
    );
  }
  if (query.error) {
    return (
      <Notice
        tone="neutral"
        message={getErrorText(query.error)}
        action={{ label: t('common.retry'), onPress: query.refetch }}
      />
    );
  }
  return (
    <View style={styles.skeleton}>
      <ListSkeleton rowCount={2} />
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { margin: -spacing.lg },
});
