import {
  maxCacheCharacterCount,
  maxCacheEntryCount,
  reduceMenuCache,
} from './responseCache';

function createMenuResponse(id, characterCount = 10) {
  return {
    type: 'api/executeQuery/fulfilled',
    payload: { branchId: id, text: 'x'.repeat(characterCount) },
    meta: {
      requestId: id,
      requestStatus: 'fulfilled',
      arg: { endpointName: 'getMenu', originalArgs: { id } },
    },
  };
}

function getCachedBranchIds(responses) {
  return responses
    .reduce(reduceMenuCache, undefined)
    .entries.map(entry => entry.data.branchId);
}

it('drops the oldest menu beyond the size bound', () => {
  const responses = ['a', 'b', 'c'].map(id =>
    createMenuResponse(id, maxCacheCharacterCount * 0.4),
  );

  expect(getCachedBranchIds(responses)).toEqual(['c', 'b']);
});

it('keeps other menus when one exceeds the size bound alone', () => {
  expect(
    getCachedBranchIds([
      createMenuResponse('a'),
      createMenuResponse('b', maxCacheCharacterCount),
    ]),
  ).toEqual(['a']);
});

it('limits the number of entries', () => {
  const responses = Array.from({ length: maxCacheEntryCount + 1 }, (_, index) =>
    createMenuResponse(String(index)),
  );

  expect(getCachedBranchIds(responses)).toHaveLength(maxCacheEntryCount);
});

it('keeps its state for an unchanged response, so nothing is written', () => {
  const cache = reduceMenuCache(undefined, createMenuResponse('a'));

  expect(reduceMenuCache(cache, createMenuResponse('a'))).toBe(cache);
});
