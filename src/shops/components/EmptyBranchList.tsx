import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Branch } from '../../api';
import { EmptyState } from '../../components/EmptyState';
import { useStackNavigation } from '../../components/useStackNavigation';
import { matchesBranchSearch, type BranchFilter } from '../branchFilter';

/** For a town without branches, or a `search` that matches none. */
export function MissingShopState({
  search = '',
}: {
  search?: string;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const cause = search === '' ? 'emptyTown' : 'noSearchMatch';
  return (
    <EmptyState
      illustration="storefront"
      title={t(`shops.${cause}.title`)}
      message={t(`shops.${cause}.message`, { search })}
      action={{
        label: t('shops.recommend.title'),
        onPress: () => navigation.navigate('Recommend', { shopName: search }),
      }}
    />
  );
}

interface EmptyBranchListProps {
  townBranches: Branch[];
  hasFavorites: boolean;
  filter: BranchFilter;
  onResetFilter: () => void;
}

export function EmptyBranchList({
  townBranches,
  hasFavorites,
  filter,
  onResetFilter,
}: EmptyBranchListProps): ReactNode {
  const { t } = useTranslation();
  if (
    !townBranches.some(branch => matchesBranchSearch(branch, filter.search))
  ) {
    return <MissingShopState search={filter.search.trim()} />;
  }
  const cause =
    filter.isFavoritesOnly && !hasFavorites ? 'noFavorites' : 'noFilterMatch';
  return (
    <EmptyState
      illustration="paper-bag-empty"
      title={t(`shops.${cause}.title`)}
      message={t(`shops.${cause}.message`)}
      action={{ label: t('shops.filter.reset'), onPress: onResetFilter }}
    />
  );
}
