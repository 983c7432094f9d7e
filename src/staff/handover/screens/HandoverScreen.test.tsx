import { screen } from '@testing-library/react-native';
import {
  collectedOrder,
  otherPaidOrder,
  paidOrder,
  readyOrder,
} from '../../../../dev/fakeApi/fixtures/queue';
import { fakeApi, services } from '../../../../dev/testing/renderApp';
import {
  renderCounter,
  setOrderResponse,
} from '../../../../dev/testing/renderCounter';
import {
  fillField,
  pressButton,
  pressControl,
} from '../../../../dev/testing/userActions';
import { errors } from '../../../i18n/en/errors';

const handoverRoute = 'POST /handover';
const codeLabel = 'Enter the pickup code';

const getHandoverBodies = () =>
  fakeApi.getRequests(handoverRoute).map(request => request.body);

beforeEach(() => renderCounter([readyOrder]));

describe('pickup code', () => {
  beforeEach(() => pressButton('Enter code'));

  it('submits on the sixth character', async () => {
    fakeApi.setResponse(handoverRoute, collectedOrder);

    await fillField(codeLabel, 'k7m-4x');
    await fillField(codeLabel, 'k7m-4xp');

    await screen.findByText('Correct code · marked as collected');
    expect(getHandoverBodies()).toMatchObject([
      { code: 'K7M4XP', branchId: readyOrder.branchId },
    ]);
  });

  it('clears the squares for the next code', async () => {
    fakeApi.setResponse(handoverRoute, collectedOrder);
    await fillField(codeLabel, 'K7M4XP');

    await pressButton('Next code');

    expect(screen.getByLabelText(codeLabel)).toHaveDisplayValue('');
  });

  it('repeats the same request after a lost response', async () => {
    fakeApi.dropResponses(handoverRoute);
    await fillField(codeLabel, 'K7M4XP');
    await screen.findByText(/can’t be reached/);
    fakeApi.setResponse(handoverRoute, collectedOrder);

    await pressButton('Try again');

    await screen.findByText('Correct code · marked as collected');
    const [firstBody, secondBody] = getHandoverBodies();
    expect(secondBody).toEqual(firstBody);
  });

  it('leads from an unknown code to the finished orders', async () => {
    fakeApi.setError(handoverRoute, 404, 'pickup_code_unknown');
    fakeApi.setResponse('GET /branches/:id/orders', { data: [collectedOrder] });
    await fillField(codeLabel, 'K7M4XP');

    await pressButton('Search');

    expect(await screen.findByText('Collected')).toBeOnTheScreen();
  });

  it('offers a retry of the code after a server error', async () => {
    fakeApi.setError(handoverRoute, 500, 'internal_error');

    await fillField(codeLabel, 'K7M4XP');

    expect(await screen.findByText('Try again')).toBeOnTheScreen();
  });

  it('sends a new attemptId for a code that has succeeded before', async () => {
    fakeApi.setResponse(handoverRoute, collectedOrder);
    await fillField(codeLabel, 'K7M4XP');
    await pressButton('Next code');

    await fillField(codeLabel, 'K7M4XP');

    await screen.findByText('Correct code · marked as collected');
    const [firstBody, secondBody] = getHandoverBodies();
    expect(secondBody.attemptId).not.toBe(firstBody.attemptId);
  });

  it('completes no missing step without the confirmation', async () => {
    fakeApi.setError(handoverRoute, 409, 'order_not_ready', {
      order: paidOrder,
    });
    await fillField(codeLabel, 'K7M4XP');

    await pressButton('Cancel');

    await screen.findByText('Ask for the pickup code');
    expect(getHandoverBodies()).toEqual([
      {
        code: 'K7M4XP',
        branchId: paidOrder.branchId,
        attemptId: expect.any(String),
      },
    ]);
  });

  it('hands over a chosen ready order without its code', async () => {
    setOrderResponse('POST /orders/:id/collect', collectedOrder, []);
    await pressButton('Hand over without a code');
    await pressButton(/Testkundin/);

    await pressButton('Hand over');

    expect(
      await screen.findByText('Marked as collected without a code'),
    ).toBeOnTheScreen();
  });

  it('warns that ready orders may be missing when the queue request fails', async () => {
    fakeApi.setError('GET /branches/:id/queue', 500, 'internal_error');
    services.push.emitEvent({
      type: 'queue_changed',
      branchId: readyOrder.branchId,
    });

    await pressButton('Hand over without a code');

    expect(await screen.findByText(/Orders may be missing/)).toBeOnTheScreen();
  });
});

describe('opened from an order card', () => {
  beforeEach(() => pressButton('Handed over'));

  it('asks before handing over that order without a code', async () => {
    await pressButton('Hand over without a code');

    expect(
      await screen.findByText('Hand over No. 14 without a code?'),
    ).toBeOnTheScreen();
  });

  it('warns when the code belongs to another order', async () => {
    fakeApi.setResponse(handoverRoute, {
      ...otherPaidOrder,
      status: 'collected',
    });

    await fillField(codeLabel, 'K7M4XP');

    expect(
      await screen.findByText('Careful: this code does not belong to No. 14.'),
    ).toBeOnTheScreen();
  });
});

describe('voucher', () => {
  const voucher = {
    id: 'voucher-1',
    rewardName: 'Cappuccino',
    code: 'B3N8QW',
    status: 'issued',
  };

  beforeEach(async () => {
    await pressButton('Enter code');
    await pressControl('radio', 'Voucher');
  });

  it('shows an error for an unknown code', async () => {
    fakeApi.setError('POST /vouchers/check', 404, 'voucher_unknown');

    await fillField('Enter the voucher code', voucher.code);

    expect(await screen.findByText(errors.voucher_unknown)).toBeOnTheScreen();
  });

  it('names the time and branch when another device used it after the check', async () => {
    fakeApi.setResponse('POST /vouchers/check', voucher);
    fakeApi.setError('POST /vouchers/use', 409, 'voucher_already_used', {
      voucher: {
        ...voucher,
        status: 'used',
        usedAt: '2025-07-08T05:30:00Z',
        branchName: 'Eichenhof',
      },
    });
    await fillField('Enter the voucher code', voucher.code);

    await pressButton('Mark as used');

    expect(
      await screen.findByText('Tue, 8 Jul 2025, 07:30 · Eichenhof'),
    ).toBeOnTheScreen();
  });
});
