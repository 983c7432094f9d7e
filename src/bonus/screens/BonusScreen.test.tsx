import { screen } from '@testing-library/react-native';
import { buildProfile } from '../../../dev/fakeApi/fixtures/account';
import { fakeApi, renderApp, restartApp } from '../../../dev/testing/renderApp';
import { pressButton } from '../../../dev/testing/userActions';

const coffee = {
  id: 'reward-1',
  name: 'Kaffee',
  description: '',
  pointCost: 40,
  valueCents: 220,
  active: true,
};
const cake = { ...coffee, id: 'reward-2', name: 'Kuchen', pointCost: 60 };
const voucher = {
  id: 'voucher-1',
  rewardName: 'Kaffee',
  pointCost: 40,
  code: 'R8T3NQ',
  status: 'issued',
  createdAt: '2027-01-05T09:00:00Z',
};

async function openBonus(rewards = [coffee, cake]) {
  fakeApi.setResponse('GET /rewards', { data: rewards });
  await renderApp({ profile: buildProfile({ pointBalance: 50 }) });
  await pressButton('Bonus');
}

async function redeemCoffee() {
  await pressButton('Redeem Kaffee');
  await pressButton('Redeem for 40 points');
}

it('shows the points missing to the next reward', async () => {
  await openBonus();

  expect(
    await screen.findByText('10 more points for “Kuchen”'),
  ).toBeOnTheScreen();
});

it('does not offer a reward that is out of stock', async () => {
  await openBonus([{ ...coffee, stock: 0 }]);

  expect(
    await screen.findByRole('button', { name: 'Out of stock' }),
  ).toBeDisabled();
});

it('repeats a redemption with the same id after a lost response', async () => {
  fakeApi.dropResponses('POST /redemptions');
  await openBonus();
  await redeemCoffee();
  await screen.findByText(/can’t be reached/);
  fakeApi.setResponse('POST /redemptions', voucher);

  await redeemCoffee();

  await screen.findByRole('img', { name: 'R 8 T 3 N Q' });
  const [first, second] = fakeApi.getRequests('POST /redemptions');
  expect(second.body.id).toBe(first.body.id);
});

it('shows voucher codes offline after a restart', async () => {
  fakeApi.setResponse('GET /redemptions', { data: [voucher] });
  await openBonus();
  await screen.findByText('R8T3NQ');
  fakeApi.setReachable(false);

  await restartApp();
  await pressButton('Bonus');

  expect(await screen.findByText('R8T3NQ')).toBeOnTheScreen();
});

it('loads the next page of the ledger at its end', async () => {
  const entry = {
    id: 'entry-1',
    delta: 6,
    reason: 'order',
    refId: 'order-1',
    label: 'First page',
    createdAt: voucher.createdAt,
  };
  fakeApi.setResponse('GET /point-entries', ({ query }) =>
    query.cursor
      ? { data: [{ ...entry, id: 'entry-2', label: 'Second page' }] }
      : { data: [entry], nextCursor: 'next' },
  );

  await openBonus();

  expect(await screen.findByText('Second page')).toBeOnTheScreen();
});
