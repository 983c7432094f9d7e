import { screen } from '@testing-library/react-native';
import { buildOrderLine } from '../../../../dev/fakeApi/fixtures/orders';
import {
  acceptedOrder,
  paidOrder,
  readyOrder,
} from '../../../../dev/fakeApi/fixtures/queue';
import { fakeApi } from '../../../../dev/testing/renderApp';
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

describe('reject', () => {
  const route = 'POST /orders/:id/reject';

  beforeEach(async () => {
    await renderCounter([paidOrder]);
    await pressButton('Reject');
  });

  it('requires a reason', async () => {
    await pressButton('Reject and refund €2.49');

    expect(
      await screen.findByText('Please fill in this field.'),
    ).toBeOnTheScreen();
  });

  it('keeps the reason when the refund fails', async () => {
    fakeApi.setError(route, 502, 'refund_failed');
    await fillField('Reason', 'The oven is broken');

    await pressButton('Reject and refund €2.49');

    await screen.findByText(errors.refund_failed);
    expect(screen.getByLabelText('Reason')).toHaveDisplayValue(
      'The oven is broken',
    );
  });

  it('does not report a pending refund as completed', async () => {
    setOrderResponse(route, {
      ...paidOrder,
      isRefundPending: true,
      allowedActions: [],
    });
    await pressControl('radio', 'Too busy today');

    await pressButton('Reject and refund €2.49');

    expect(
      await screen.findByText('The refund is in progress'),
    ).toBeOnTheScreen();
  });
});

describe('missing item', () => {
  const route = 'POST /orders/:id/line-refunds';

  beforeEach(async () => {
    await renderCounter([
      { ...acceptedOrder, lines: [buildOrderLine({ qty: 3 })] },
    ]);
    await pressButton('More for No. 14');
    await pressButton(/Missing item/);
    await pressControl('radio', /Laugenbrezel/);
  });

  it('refunds the chosen units', async () => {
    setOrderResponse(route, acceptedOrder);
    await pressButton('Missing quantity: one more');

    await pressButton('Refund €2.20');

    await screen.findByText('€2.20 refunded');
    expect(fakeApi.getRequests(route)[0].body).toMatchObject({
      lineId: 'line-1',
      qty: 2,
    });
  });

  it('repeats the same request after a lost response', async () => {
    fakeApi.dropResponses(route);
    await pressButton('Refund €1.10');
    await screen.findByText(/can’t be reached/);
    setOrderResponse(route, acceptedOrder);

    await pressButton('Refund €1.10');

    await screen.findByText('€1.10 refunded');
    const [firstRequest, secondRequest] = fakeApi.getRequests(route);
    expect(secondRequest.body).toEqual(firstRequest.body);
  });
});

describe('not collected', () => {
  it('is not offered before the server allows it', async () => {
    await renderCounter([readyOrder]);

    await pressButton('More for No. 14');

    await screen.findByText('Missing item');
    expect(screen.queryByText('Not collected')).not.toBeOnTheScreen();
  });

  it('closes the order after a confirmation', async () => {
    setOrderResponse(
      'POST /orders/:id/not-collected',
      { ...readyOrder, status: 'cancelled' },
      [],
    );
    await renderCounter([{ ...readyOrder, allowedActions: ['not_collected'] }]);
    await pressButton('More for No. 14');
    await pressButton(/Not collected/);

    await pressButton('Close the order');

    expect(await screen.findByText('Nothing open today')).toBeOnTheScreen();
  });
});
