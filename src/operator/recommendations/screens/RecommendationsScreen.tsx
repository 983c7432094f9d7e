import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  enumValues,
  useRecommendationsInfiniteQuery,
  type RecommendationStatus,
} from '../../../api';
import { Chip, ChipBar } from '../../../components/Chip';
import { QueryContent } from '../../../components/QueryContent';
import { RecordList } from '../../../components/RecordList';
import { Screen } from '../../../components/Screen';
import { useDebouncedValue } from '../../../components/useDebouncedValue';
import { usePagination } from '../../../components/usePagination';
import { useStackNavigation } from '../../../components/useStackNavigation';
import { OperatorHeader } from '../../components/OperatorHeader';
import { useRefetchOnFocus } from '../../useRefetchOnFocus';
import { RecommendationRow } from '../components/RecommendationRow';

export function RecommendationsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const [status, setStatus] = useState<RecommendationStatus>();
  const [search, setSearch] = useState('');
  const debouncedSearch = useDebouncedValue(search.trim());
  const filter = { status, search: debouncedSearch };
  const query = useRecommendationsInfiniteQuery(filter);
  const { entries, listProps } = usePagination(query);
  useRefetchOnFocus(query);

  function openForm(recommendationId?: string): void {
    navigation.navigate('RecommendationForm', { recommendationId, filter });
  }

  function clearFilter(): void {
    setStatus(undefined);
    setSearch('');
  }

  return (
    <Screen>
      <OperatorHeader
        title={t('operator.recommendation.title')}
        searchPlaceholder={t('operator.recommendation.search')}
        search={search}
        onSearchChange={setSearch}
      />
      <ChipBar>
        {[undefined, ...enumValues.RecommendationStatus].map(value => (
          <Chip
            key={value ?? 'all'}
            role="radio"
            label={t(`operator.recommendation.statuses.${value ?? 'all'}`)}
            isSelected={value === status}
            onPress={() => setStatus(value)}
          />
        ))}
      </ChipBar>
      <QueryContent query={{ ...query, data: query.currentData }}>
        {() => (
          <RecordList
            sections={[{ id: 'recommendations', entries }]}
            search={debouncedSearch}
            onClearSearch={clearFilter}
            renderRow={recommendation => (
              <RecommendationRow
                recommendation={recommendation}
                onPress={() => openForm(recommendation.id)}
              />
            )}
            onRefresh={query.refetch}
            addAction={{
              label: t('operator.recommendation.label'),
              accessibilityLabel: t('operator.recommendation.newTitle'),
              onPress: openForm,
            }}
            emptyState={{
              illustration: 'storefront',
              title: t('operator.recommendation.emptyTitle'),
              message: t(
                status
                  ? 'operator.recommendation.emptyStatusMessage'
                  : 'operator.recommendation.emptyMessage',
              ),
              action: status && {
                label: t('common.showAll'),
                onPress: clearFilter,
              },
            }}
            {...listProps}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
