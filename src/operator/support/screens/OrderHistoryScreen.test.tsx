import { screen } from '@testing-library/react-native';
import {
  buildOrderHistory,
  incident,
} from '../../../../dev/fakeApi/fixtures/operator';
import { buildStaffOrder } from '../../../../dev/fakeApi/fixtures/orders';
import { fakeApi } from '../../../../dev/testing/renderApp';
import { renderOperatorApp } from '../../../../dev/testing/renderOperatorApp';
import { fillField, pressButton } from '../../../../dev/testing/userActions';
import { i18n } from '../../../i18n';

async function openIncident(history = buildOrderHistory()) {
  fakeApi.setResponse('GET /operator/incidents', { data: [incident] });
  fakeApi.setResponse('GET /operator/orders', { data: [] });
  fakeApi.setResponse('GET /operator/orders/:id', history);
  await renderOperatorApp();
  await pressButton('Administration, 1 open incident');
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
