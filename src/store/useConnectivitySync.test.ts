import { screen, waitFor } from '@testing-library/react-native';
import { buildProfile } from '../../dev/fakeApi/fixtures/account';
import { fakeApi, renderApp } from '../../dev/testing/renderApp';
import { pressButton } from '../../dev/testing/userActions';
import { minReconnectIntervalMs } from './useConnectivitySync';

const route = 'GET /point-entries';

function waitForRequests(requestCount) {
  return waitFor(() =>
    expect(fakeApi.getRequests(route).length).toBeGreaterThanOrEqual(
      requestCount,
    ),
  );
}

describe('when one route gets no response and the others do', () => {
  beforeEach(async () => {
    fakeApi.dropResponses(route);
    await renderApp({ profile: buildProfile() });
    await screen.findByText(/Marktgasse 12/);
  });

  it('delays the second refetch', async () => {
    const startedAtMs = Date.now();

    await pressButton('Bonus');
    await waitForRequests(3);

    expect(Date.now() - startedAtMs).toBeGreaterThan(minReconnectIntervalMs);
  });

  it('loads the data once the route responds', async () => {
    await pressButton('Bonus');
    await waitForRequests(2);

    fakeApi.setResponse(route, { data: [] });

    expect(
      await screen.findByText(/^Collect your first order/),
    ).toBeOnTheScreen();
  });
});
