import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetSettlementQuery } from '../../../api';
import { BackButton } from '../../../components/BackButton';
import { DockedBar } from '../../../components/DockedBar';
import { EmptyState } from '../../../components/EmptyState';
import { GradientHeader } from '../../../components/GradientHeader';
import { QueryContent } from '../../../components/QueryContent';
import { Screen } from '../../../components/Screen';
import { useNow } from '../../../components/useNow';
import { MailSettlementButton } from '../components/MailSettlementButton';
import { MonthSelector } from '../components/MonthSelector';
import { SettlementReport } from '../components/SettlementReport';
import { SettlementSkeleton } from '../components/SettlementSkeleton';
import { toMonth } from '../month';

export function SettlementScreen(): ReactNode {
  const { t } = useTranslation();
  const currentMonth = toMonth(useNow());
  const [month, setMonth] = useState(currentMonth);
  const query = useGetSettlementQuery({ month });

  return (
    <Screen>
      <GradientHeader
        title={t('settlement.title')}
        leading={<BackButton variant="onHeader" />}
      >
        <MonthSelector
          month={month}
          maxMonth={currentMonth}
          onChange={setMonth}
        />
      </GradientHeader>
      <QueryContent
        query={{ ...query, data: query.currentData }}
        skeleton={<SettlementSkeleton />}
      >
        {settlement =>
          settlement.shops.length === 0 ? (
            <EmptyState
              illustration="receipt"
              title={t('settlement.emptyTitle')}
              message={t('settlement.emptyMessage')}
              action={{
                label: t('settlement.showPreviousMonth'),
                variant: 'tint',
                onPress: () => setMonth(toMonth(month, -1)),
              }}
            />
          ) : (
            <>
              <SettlementReport
                key={month}
                settlement={settlement}
                onRefresh={query.refetch}
              />
              <DockedBar>
                <MailSettlementButton month={month} />
              </DockedBar>
            </>
          )
        }
      </QueryContent>
    </Screen>
  );
}
