import { screen } from '@testing-library/react-native';
import { buildProfile } from '../../../dev/fakeApi/fixtures/account';
import {
  fakeApi,
  renderApp,
  restartApp,
  services,
} from '../../../dev/testing/renderApp';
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

function acceptRedemptions() {
  fakeApi.setResponse('POST /redemptions', ({ body }) => ({
    ...voucher,
    id: body.id,
  }));
}

function listRedemptionIds() {
  return fakeApi.getRequests('POST /redemptions').map(({ body }) => body.id);
}

function findVoucherCode() {
  return screen.findByRole('img', { name: 'R 8 T 3 N Q' });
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

it('uses a new id for a second voucher of the same reward', async () => {
  acceptRedemptions();
  await openBonus();
  await redeemCoffee();
  await pressButton('Done');

  await redeemCoffee();

  await findVoucherCode();
  expect(new Set(listRedemptionIds()).size).toBe(2);
});

describe('after a lost response', () => {
  beforeEach(async () => {
    fakeApi.dropResponses('POST /redemptions');
    await openBonus();
    await redeemCoffee();
    await screen.findByText(/can’t be reached/);
    acceptRedemptions();
  });

  it('repeats the id', async () => {
    await redeemCoffee();

    await findVoucherCode();
    const [firstId, secondId] = listRedemptionIds();
    expect(secondId).toBe(firstId);
  });

  it('repeats the id after a restart', async () => {
    await restartApp();
    await pressButton('Bonus');

    await redeemCoffee();

    await findVoucherCode();
    const [firstId, secondId] = listRedemptionIds();
    expect(secondId).toBe(firstId);
  });

  it('issues a new voucher when the first has been used', async () => {
    const [firstId] = listRedemptionIds();
    fakeApi.setResponse('POST /redemptions', ({ body: { id } }) =>
      id === firstId
        ? { ...voucher, id, code: 'USED22', status: 'used' }
        : { ...voucher, id },
    );

    await redeemCoffee();

    expect(await findVoucherCode()).toBeOnTheScreen();
  });
});

it('closes a voucher when staff mark it as used', async () => {
  fakeApi.setResponse('GET /redemptions', { data: [voucher] });
  await openBonus();
  await pressButton(/^Your voucher/);
  await findVoucherCode();

  fakeApi.setResponse('GET /redemptions', { data: [] });
  services.push.emitEvent({ type: 'profile_changed' });

  await screen.findByText('Voucher used. Enjoy!');
  expect(screen.queryByRole('button', { name: 'Done' })).toBeNull();
});

it('shows a new voucher that arrives while an older one is open', async () => {
  let releaseResponse;
  const released = new Promise(resolve => (releaseResponse = resolve));
  fakeApi.setResponse('POST /redemptions', () => released.then(() => voucher));
  fakeApi.setResponse('GET /redemptions', {
    data: [{ ...voucher, id: 'voucher-0', code: 'K2M4XP' }],
  });
  await openBonus();
  await redeemCoffee();
  await pressButton('Close');
  await pressButton(/^Your voucher/);

  releaseResponse();

  await findVoucherCode();
  await pressButton('Done');
  expect(screen.queryByText('Voucher used. Enjoy!')).toBeNull();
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

it('offers a retry when the vouchers fail to load', async () => {
  fakeApi.setError('GET /redemptions', 500, 'internal_error');
  await openBonus();
  await screen.findByText('Your vouchers could not be loaded.');
  fakeApi.setResponse('GET /redemptions', { data: [voucher] });

  await pressButton('Try again');

  expect(await screen.findByText(voucher.code)).toBeVisible();
});
