import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PagedQueryState } from '../api';
import { Button } from './Button';
import { Column } from './Layout';
import { Spinner } from './Spinner';

interface Pagination<Entry> {
  entries: Entry[];
  /** Spread these onto a `List`, to load the next page at its end. */
  listProps: { onEndReached: () => void; ListFooterComponent: ReactElement };
}

export function usePagination<Entry>(
  query: PagedQueryState<Entry>,
): Pagination<Entry> {
  const entries = useMemo(
    () => query.data?.pages.flatMap(page => page.data) ?? [],
    [query.data],
  );

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching) {
      query.fetchNextPage();
    }
  }

  return {
    entries,
    listProps: {
      onEndReached: loadNextPage,
      ListFooterComponent: <PageFooter query={query} />,
    },
  };
}

function PageFooter({ query }: { query: PagedQueryState<unknown> }): ReactNode {
  const { t } = useTranslation();
  if (!query.hasNextPage) {
    return null;
  }
  return (
    <Column padding="md">
      {query.isFetching ? (
        <Spinner />
      ) : (
        <Button
          label={t('common.loadMore')}
          variant="link"
          size="medium"
          onPress={query.fetchNextPage}
        />
      )}
    </Column>
  );
}
