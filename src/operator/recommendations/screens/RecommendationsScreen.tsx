import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  enumValues,
  useRecommendationsInfiniteQuery,
  type Recommendation,
  type RecommendationStatus,
} from '../../../api';
import { Badge } from '../../../components/Badge';
import { Chip, ChipBar } from '../../../components/Chip';
import { Column } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { QueryContent } from '../../../components/QueryContent';
import { RecordList } from '../../../components/RecordList';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { useDebouncedValue } from '../../../components/useDebouncedValue';
import { usePagination } from '../../../components/usePagination';
import { useStackNavigation } from '../../../components/useStackNavigation';
import { useFormatters } from '../../../i18n/formatters';
import type { Tone } from '../../../theme';
import { OperatorHeader } from '../../components/OperatorHeader';
import { RowDetails } from '../../components/RowDetails';

const statusTones: Record<RecommendationStatus, Tone> = {
  new: 'warning',
  contacted: 'info',
  closed: 'neutral',
};

export function RecommendationsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const [status, setStatus] = useState<RecommendationStatus>();
  const [search, setSearch] = useState('');
  const debouncedSearch = useDebouncedValue(search.trim());
  const filter = { status, search: debouncedSearch };
  const query = useRecommendationsInfiniteQuery(filter);
  const { entries, listProps } = usePagination(query);

  function openForm(recommendationId?: string): void {
    navigation.navigate('RecommendationForm', { recommendationId, filter });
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
            }}
            {...listProps}
          />
        )}
      </QueryContent>
    </Screen>
  );
}

function RecommendationRow({
  recommendation,
  onPress,
}: {
  recommendation: Recommendation;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const { shopName, townName, note, status, createdAt } = recommendation;
  return (
    <ListRow
      title={shopName}
      subtitle={
        <Column gap="xs">
          <RowDetails text={`${townName} · ${formatDay(createdAt)}`}>
            <Badge
              tone={statusTones[status]}
              label={t(`operator.recommendation.statuses.${status}`)}
            />
          </RowDetails>
          {note ? (
            <Text numberOfLines={2}>{t('operator.quote', { text: note })}</Text>
          ) : null}
        </Column>
      }
      onPress={onPress}
    />
  );
}
