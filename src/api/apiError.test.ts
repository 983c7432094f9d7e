import { fakeApi } from '../../dev/testing/renderApp';
import { createApiClient } from './apiClient';
import { convertAxiosError } from './apiError';

function getRequestError(url, config) {
  return createApiClient(fakeApi.url, () => null)
    .get(url, config)
    .catch(convertAxiosError);
}

it('reports an unanswered request as a timeout', async () => {
  fakeApi.setResponse('GET /towns', () => new Promise(() => {}));

  expect(await getRequestError('/towns', { timeout: 1 })).toEqual({
    kind: 'timeout',
  });
});

it("treats an error page without the API's body as unreachable", async () => {
  expect(await getRequestError('/html-error-page')).toEqual({
    kind: 'unreachable',
  });
});

it("keeps the code of the API's error response", async () => {
  fakeApi.setError('GET /towns', 429, 'rate_limited');

  expect(await getRequestError('/towns')).toMatchObject({
    kind: 'response',
    body: { code: 'rate_limited' },
  });
});
