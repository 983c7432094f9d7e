import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { QueryState } from '../../api';
import { EmptyState } from '../EmptyState';
import { QueryContent } from '../QueryContent';
import { Screen } from '../Screen';
import { ScreenHeader } from '../ScreenHeader';
import { FormSkeleton } from './FormSkeleton';

interface RecordLoaderProps<Entry> {
  /** Undefined when the form creates a record. */
  id: string | undefined;
  query: QueryState<unknown>;
  /** The records of `query` among which `id` is looked up. */
  records: Entry[] | undefined;
  children: (record: Entry | undefined) => ReactNode;
}

/** Renders a form once its record is known. The record is kept, so that a refetch or deletion cannot unmount the form. */
export function RecordLoader<Entry extends { id: string }>({
  id,
  query,
  records,
  children,
}: RecordLoaderProps<Entry>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // During the refetch that follows a save, `records` still has the values from before it.
  const currentRecord = query.isFetching
    ? undefined
    : records?.find(record => record.id === id);
  const [initialRecord, setInitialRecord] = useState(currentRecord);
  if (currentRecord && !initialRecord) {
    setInitialRecord(currentRecord);
  }

  if (id === undefined || initialRecord) {
    return children(initialRecord);
  }
  return (
    <Screen>
      <ScreenHeader title={t('common.edit')} />
      <QueryContent query={query} skeleton={<FormSkeleton />}>
        {() =>
          query.isFetching ? (
            <FormSkeleton />
          ) : (
            <EmptyState
              illustration="paper-bag-empty"
              title={t('forms.noResultsTitle')}
              message={t('errors.not_found')}
              action={{ label: t('common.close'), onPress: navigation.goBack }}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}
