import { screen, waitFor } from '@testing-library/react-native';
import { buildOrderLine } from '../../../../dev/fakeApi/fixtures/orders';
import {
  acceptedOrder,
  dispatchedOrder,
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

  it('asks before discarding a typed reason', async () => {
    await fillField('Reason', 'The oven is broken');

    await pressButton('Close');

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });

  it('reports a failure that arrives after the sheet was closed', async () => {
    let failRequest;
    fakeApi.setResponse(
      route,
      () => new Promise((_resolve, reject) => (failRequest = reject)),
    );
    await pressControl('radio', 'Too busy today');
    await pressButton('Reject and refund €2.49');
    await waitFor(() => expect(fakeApi.getRequests(route)).toHaveLength(1));
    await pressButton('Close');

    failRequest(new Error('Response without an API error body'));

    expect(await screen.findByText(/can’t be reached/)).toBeOnTheScreen();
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

it('requires the missing item of an order with several lines', async () => {
  const lines = [buildOrderLine(), buildOrderLine({ id: 'line-2' })];
  await renderCounter([{ ...acceptedOrder, lines }]);
  await pressButton('More for No. 14');
  await pressButton(/Missing item/);

  await pressButton('Refund');

  expect(
    await screen.findByText('Choose the item that is missing.'),
  ).toBeOnTheScreen();
});

it('distinguishes two lines of a missing item by their notes', async () => {
  const lines = [
    buildOrderLine(),
    buildOrderLine({ id: 'line-2', note: 'Sliced' }),
  ];
  await renderCounter([{ ...acceptedOrder, lines }]);
  await pressButton('More for No. 14');

  await pressButton(/Missing item/);

  expect(
    await screen.findByRole('radio', { name: /Sliced/ }),
  ).toBeOnTheScreen();
});

describe('missing item of an order with one line', () => {
  const route = 'POST /orders/:id/line-refunds';
  const order = { ...acceptedOrder, lines: [buildOrderLine({ qty: 3 })] };

  beforeEach(async () => {
    await renderCounter([order]);
    await pressButton('More for No. 14');
    await pressButton(/Missing item/);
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

  it('sends a new id for a second refund of the same units', async () => {
    setOrderResponse(route, order);
    await pressButton('Refund €1.10');
    await screen.findByText('€1.10 refunded');
    await pressButton('More for No. 14');
    await pressButton(/Missing item/);

    await pressButton('Refund €1.10');

    await waitFor(() => expect(fakeApi.getRequests(route)).toHaveLength(2));
    const [firstRequest, secondRequest] = fakeApi.getRequests(route);
    expect(secondRequest.body.id).not.toBe(firstRequest.body.id);
  });
});

describe('not collected', () => {
  it('is not offered before the server allows it', async () => {
    await renderCounter([readyOrder]);

    await pressButton('More for No. 14');

    await screen.findByText('Missing item');
    expect(screen.queryByText('Not collected')).not.toBeOnTheScreen();
  });

  it('reads Not delivered on a delivery', async () => {
    await renderCounter([
      { ...dispatchedOrder, allowedActions: ['deliver', 'not_collected'] },
    ]);

    await pressButton('Not delivered');

    expect(await screen.findByText('No. 14 not delivered?')).toBeOnTheScreen();
  });

  it('closes the order after a confirmation', async () => {
    setOrderResponse(
      'POST /orders/:id/not-collected',
      { ...readyOrder, status: 'cancelled' },
      [],
    );
    await renderCounter([
      { ...readyOrder, allowedActions: ['collect', 'not_collected'] },
    ]);
    await pressButton('Not collected');

    await pressButton('Close the order');

    expect(await screen.findByText('Nothing open today')).toBeOnTheScreen();
  });
});

describe('a step that is costly when tapped by mistake', () => {
  it('asks before marking a delivery as delivered', async () => {
    await renderCounter([dispatchedOrder]);

    await pressButton('Delivered');

    expect(await screen.findByText('Has No. 14 arrived?')).toBeOnTheScreen();
  });

  it('asks before marking the order of a later day as ready', async () => {
    await renderCounter([{ ...acceptedOrder, dueAt: '2099-01-01T08:00:00Z' }]);
    await pressControl('radio', 'Later · 1');

    await pressButton('Ready');

    expect(
      await screen.findByText('Is No. 14 already packed?'),
    ).toBeOnTheScreen();
  });
});
