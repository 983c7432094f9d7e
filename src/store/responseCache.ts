import { isAnyOf, type Reducer, type UnknownAction } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import { api } from '../api';
import { sessionEnded } from './slices/sessionSlice';

interface CacheEntry {
  key: string;
  data: unknown;
  characterCount: number;
}

/** Persisted copies of responses, for reading offline. The most recently changed is first. */
interface ResponseCache {
  entries: CacheEntry[];
}

interface ResponseAction extends UnknownAction {
  payload: unknown;
  meta: { arg: { endpointName: string; originalArgs?: unknown } };
}

/** Each cache is one AsyncStorage value, and Android cannot read a value above 2 MB. */
export const maxCacheCharacterCount = 1_000_000;
export const maxCacheEntryCount = 40;

const emptyCache: ResponseCache = { entries: [] };

export function createCacheKey(endpointName: string, args: unknown): string {
  return JSON.stringify([endpointName, args]);
}

function storeResponse(
  cache: ResponseCache,
  { payload: data, meta }: ResponseAction,
): ResponseCache {
  const key = createCacheKey(meta.arg.endpointName, meta.arg.originalArgs);
  const storedData = cache.entries.find(entry => entry.key === key)?.data;
  if (copyWithStructuralSharing(storedData, data) === storedData) {
    return cache;
  }
  return {
    entries: limitEntries([
      { key, data, characterCount: JSON.stringify(data).length },
      ...cache.entries.filter(entry => entry.key !== key),
    ]),
  };
}

function limitEntries(entries: CacheEntry[]): CacheEntry[] {
  const keptEntries: CacheEntry[] = [];
  let freeCharacterCount = maxCacheCharacterCount;
  for (const entry of entries.slice(0, maxCacheEntryCount)) {
    if (entry.characterCount <= freeCharacterCount) {
      keptEntries.push(entry);
      freeCharacterCount -= entry.characterCount;
    }
  }
  return keptEntries;
}

const { endpoints } = api;

const isCatalogResponse = isAnyOf(
  endpoints.getConfig.matchFulfilled,
  endpoints.listTowns.matchFulfilled,
  endpoints.listBranches.matchFulfilled,
  endpoints.getBranch.matchFulfilled,
  endpoints.listRewards.matchFulfilled,
);

const isAccountResponse = isAnyOf(
  endpoints.listOrders.matchFulfilled,
  endpoints.getOrder.matchFulfilled,
  endpoints.listVouchers.matchFulfilled,
  endpoints.listAddresses.matchFulfilled,
  endpoints.listFavorites.matchFulfilled,
);

export const reduceMenuCache: Reducer<ResponseCache> = (
  cache = emptyCache,
  action,
) =>
  endpoints.getMenu.matchFulfilled(action)
    ? storeResponse(cache, action)
    : cache;

export const reduceCatalogCache: Reducer<ResponseCache> = (
  cache = emptyCache,
  action,
) => (isCatalogResponse(action) ? storeResponse(cache, action) : cache);

export const reduceAccountCache: Reducer<ResponseCache> = (
  cache = emptyCache,
  action,
) => {
  if (sessionEnded.match(action)) {
    return emptyCache;
  }
  return isAccountResponse(action) ? storeResponse(cache, action) : cache;
};
