import {
  useGetBranchQuery,
  useGetConfigQuery,
  useGetMenuQuery,
  useGetOrderQuery,
  useListAddressesQuery,
  useListBranchesQuery,
  useListFavoritesQuery,
  useListOrdersQuery,
  useListRewardsQuery,
  useListTownsQuery,
  useListVouchersQuery,
  type AddressList,
  type api,
  type Branch,
  type BranchList,
  type Config,
  type Menu,
  type Order,
  type OrderList,
  type QueryState,
  type RedemptionList,
  type RewardList,
  type TownList,
} from '../api';
import type { RootState } from './createStore';
import { useAppSelector } from './hooks';
import { createCacheKey } from './responseCache';
import { selectIsSignedIn } from './slices/sessionSlice';

/** Guests have no socket, and a branch opens and closes without an event. */
const pollingOptions = {
  pollingInterval: 30_000,
  skipPollingIfUnfocused: true,
};

function selectCachedData(state: RootState, key: string): unknown {
  return [state.menuCache, state.catalogCache, state.accountCache]
    .flatMap(cache => cache.entries)
    .find(entry => entry.key === key)?.data;
}

/** Returns `query` with the persisted response as its data until a fresh one arrives. */
function useCacheFallback<Data>(
  endpointName: keyof typeof api.endpoints,
  args: unknown,
  {
    currentData,
    error,
    isFetching,
    refetch,
  }: QueryState<Data> & { currentData?: Data },
): QueryState<Data> {
  const data = useAppSelector(
    state =>
      currentData ??
      (selectCachedData(state, createCacheKey(endpointName, args)) as
        Data | undefined),
  );
  return { data, error, isFetching, refetch };
}

function useAccountOptions(): { skip: boolean } {
  return { skip: !useAppSelector(selectIsSignedIn) };
}

export function useConfig(): QueryState<Config> {
  const query = useGetConfigQuery(undefined, {
    refetchOnMountOrArgChange: false,
  });
  return useCacheFallback('getConfig', undefined, query);
}

export function useTowns(): QueryState<TownList> {
  return useCacheFallback('listTowns', undefined, useListTownsQuery());
}

export function useBranches(townId: string): QueryState<BranchList> {
  const query = useListBranchesQuery({ townId }, pollingOptions);
  return useCacheFallback('listBranches', { townId }, query);
}

/** Returns the persisted response of `useBranches`, and sends no request. */
export function usePersistedBranches(townId: string): BranchList | undefined {
  const key = createCacheKey('listBranches', { townId });
  return useAppSelector(
    state => selectCachedData(state, key) as BranchList | undefined,
  );
}

export function useBranch(id: string): QueryState<Branch> {
  const query = useGetBranchQuery({ id }, pollingOptions);
  return useCacheFallback('getBranch', { id }, query);
}

export function useMenu(id: string): QueryState<Menu> {
  const query = useGetMenuQuery({ id }, pollingOptions);
  return useCacheFallback('getMenu', { id }, query);
}

export function useRewards(): QueryState<RewardList> {
  return useCacheFallback('listRewards', undefined, useListRewardsQuery());
}

export function useOpenOrders(): QueryState<OrderList> {
  const args = { scope: 'open' } as const;
  const query = useListOrdersQuery(args, useAccountOptions());
  return useCacheFallback('listOrders', args, query);
}

export function useOrder(id: string): QueryState<Order> {
  const query = useGetOrderQuery(
    { id },
    { ...useAccountOptions(), ...pollingOptions },
  );
  return useCacheFallback('getOrder', { id }, query);
}

export function useVouchers(): QueryState<RedemptionList> {
  const query = useListVouchersQuery(undefined, useAccountOptions());
  return useCacheFallback('listVouchers', undefined, query);
}

export function useAddresses(): QueryState<AddressList> {
  const query = useListAddressesQuery(undefined, useAccountOptions());
  return useCacheFallback('listAddresses', undefined, query);
}

export function useFavorites(): QueryState<BranchList> {
  const query = useListFavoritesQuery(undefined, {
    ...useAccountOptions(),
    refetchOnMountOrArgChange: false,
  });
  return useCacheFallback('listFavorites', undefined, query);
}
