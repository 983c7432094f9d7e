import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetProductionListQuery } from '../../../api';
import { Chip, ChipBar } from '../../../components/Chip';
import { QueryContent } from '../../../components/QueryContent';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { capitalizeFirstLetter, useFormatters } from '../../../i18n/formatters';
import { useToday } from '../../../menu/useToday';
import { useBranch } from '../../../store/cachedQueries';
import type { ScreenProps } from '../../../types/navigation';
import { ProductionTotals } from '../components/ProductionTotals';
import { listProductionDates } from '../productionRules';
import { useQueue } from '../useQueue';

export function ProductionListScreen({
  route,
}: ScreenProps<'ProductionList'>): ReactNode {
  const { branchId } = route.params;
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const { data: branch } = useBranch(branchId);
  const { data: orders } = useQueue(branchId);
  const today = useToday();
  const dates = useMemo(
    () => listProductionDates(orders ?? [], today),
    [orders, today],
  );
  const [chosenDate, setChosenDate] = useState(today);
  // At midnight the chosen date can drop out of `dates`.
  const selectedDate = dates.includes(chosenDate) ? chosenDate : today;
  const query = useGetProductionListQuery({ id: branchId, date: selectedDate });

  return (
    <Screen>
      <ScreenHeader
        title={t(`queue.production.title.${branch?.shop.shopType ?? 'bakery'}`)}
        subtitle={branch?.name}
      />
      <ChipBar>
        {dates.map(date => (
          <Chip
            key={date}
            role="radio"
            label={capitalizeFirstLetter(formatDay(date))}
            isSelected={date === selectedDate}
            onPress={() => setChosenDate(date)}
          />
        ))}
      </ChipBar>
      <QueryContent query={{ ...query, data: query.currentData }}>
        {list => (
          <ProductionTotals
            key={list.date}
            list={list}
            onRefresh={query.refetch}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
