import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isApiError, type QueryState } from '../api';
import { EmptyState } from './EmptyState';
import { getErrorText } from './errorText';

export function ErrorState({
  query,
}: {
  query: QueryState<unknown>;
}): ReactNode {
  const { t } = useTranslation();
  const kind = isApiError(query.error) ? query.error.kind : 'response';
  return (
    <EmptyState
      illustration="counter-bell"
      title={t(`common.failure.${kind}Title`)}
      message={getErrorText(query.error)}
      action={{
        label: t('common.retry'),
        icon: 'refresh',
        isBusy: query.isFetching,
        onPress: query.refetch,
      }}
    />
  );
}
