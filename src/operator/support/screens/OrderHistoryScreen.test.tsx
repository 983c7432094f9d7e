import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import {
  buildOrderHistory,
  incident,
} from '../../../../dev/fakeApi/fixtures/operator';
import { buildStaffOrder } from '../../../../dev/fakeApi/fixtures/orders';
import { fakeApi } from '../../../../dev/testing/renderApp';
import { renderOperatorApp } from '../../../../dev/testing/renderOperatorApp';
import { fillField, pressButton } from '../../../../dev/testing/userActions';
import { i18n } from '../../../i18n';

async function openIncident(
  history = buildOrderHistory(),
  incidents = [incident],
) {
  fakeApi.setResponse('GET /operator/incidents', { data: incidents });
  fakeApi.setResponse('GET /operator/orders', { data: [] });
  fakeApi.setResponse('GET /operator/orders/:id', history);
  await renderOperatorApp();
  await pressButton(/^Administration, /);
  await pressButton(/Support/);
  await pressButton(/Order still open/);
}

async function submitRefund(reason: string) {
  await pressButton('Refund order');
  await fillField('Reason', reason);
  await pressButton('Refund €2.49');
}

it('names the next step for the order’s incident', async () => {
  await openIncident();

  expect(
    await screen.findByText(/Ask the branch, then finish or refund it/),
  ).toBeOnTheScreen();
});

it('names the next step for a failed refund of an order that is still open', async () => {
  await openIncident(buildOrderHistory(), [
    incident,
    { ...incident, kind: 'refund_failed' },
  ]);

  expect(
    await screen.findByText(/Resolve the cause in your PayPal account/),
  ).toBeOnTheScreen();
});

it.each([
  [249, /then refund again/],
  [110, /Refund only that item/],
])(
  'names the next step for a failed refund of %i of 249 cents',
  async (amountCents, expected) => {
    const refund = {
      id: 'refund-1',
      status: 'failed',
      amountCents,
      createdAt: incident.since,
    };

    await openIncident({ ...buildOrderHistory(), refunds: [refund] }, [
      incident,
      { ...incident, kind: 'refund_failed' },
    ]);

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  },
);

it('reports a pending refund of an order that is still open', async () => {
  await openIncident(buildOrderHistory({ isRefundPending: true }));

  expect(
    await screen.findByText(i18n.t('errors.refund_pending')),
  ).toBeOnTheScreen();
});

it('removes the notice of a resolved incident on a pull to refresh', async () => {
  await openIncident();
  const notice = await screen.findByText(/Ask the branch/);
  fakeApi.setResponse('GET /operator/incidents', { data: [] });

  fireEvent(screen.UNSAFE_getAllByType(RefreshControl).at(-1), 'refresh');

  await waitFor(() => expect(notice).not.toBeOnTheScreen());
});

it('requires a reason for a refund', async () => {
  fakeApi.setResponse('POST /orders/:id/refund');
  await openIncident();

  await submitRefund(' ');

  expect(
    await screen.findByText('Please fill in this field.'),
  ).toBeOnTheScreen();
  expect(fakeApi.getRequests('POST /orders/:id/refund')).toEqual([]);
});

it('keeps the reason when the refund fails', async () => {
  fakeApi.setError('POST /orders/:id/refund', 409, 'refund_failed');
  await openIncident();

  await submitRefund('Wrong bag');

  await screen.findByText(i18n.t('errors.refund_failed'));
  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Wrong bag');
});

it('closes the refund sheet when a refund succeeded without a response', async () => {
  fakeApi.dropResponses('POST /orders/:id/refund');
  await openIncident();
  await screen.findByText('History');
  fakeApi.setResponse(
    'GET /operator/orders/:id',
    buildOrderHistory({
      status: 'refunded',
      refundedCents: 249,
      allowedActions: [],
    }),
  );

  await submitRefund('Wrong bag');

  await waitFor(() =>
    expect(screen.queryByLabelText('Reason')).not.toBeOnTheScreen(),
  );
});

it('does not report a pending refund as completed', async () => {
  fakeApi.setResponse(
    'POST /orders/:id/refund',
    buildStaffOrder({ isRefundPending: true }),
  );
  await openIncident();

  await submitRefund('Wrong bag');

  expect(
    await screen.findByText(/PayPal has not confirmed it yet/),
  ).toBeOnTheScreen();
});

it('offers no refund that the server does not allow', async () => {
  await openIncident(buildOrderHistory({ allowedActions: [] }));

  await screen.findByText('History');
  expect(screen.queryByRole('button', { name: 'Refund order' })).toBeNull();
});
