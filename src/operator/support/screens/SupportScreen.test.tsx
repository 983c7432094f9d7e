import { screen } from '@testing-library/react-native';
import {
  buildOrderHistory,
  incident,
  orderSummary,
} from '../../../../dev/fakeApi/fixtures/operator';
import { fakeApi } from '../../../../dev/testing/renderApp';
import { renderOperatorApp } from '../../../../dev/testing/renderOperatorApp';
import {
  fillField,
  pressButton,
  pressControl,
} from '../../../../dev/testing/userActions';

beforeEach(async () => {
  fakeApi.setResponse('GET /operator/incidents', { data: [incident] });
  await renderOperatorApp();
  await pressButton('Administration, 1 open incident');
  await pressButton(/Support/);
});

it('opens on the incidents while one is open', async () => {
  expect(await screen.findByRole('radio', { name: 'Incidents' })).toBeChecked();
});

it('switches to the orders when a search is typed', async () => {
  fakeApi.setResponse('GET /operator/orders', { data: [] });

  await fillField(/PayPal ID/, 'Vogel');

  await screen.findByText('Nothing found');
  expect(screen.getByRole('radio', { name: 'Orders' })).toBeChecked();
});

it('reloads the orders when the screen regains focus', async () => {
  fakeApi.setResponse('GET /operator/orders', { data: [orderSummary] });
  fakeApi.setResponse('GET /operator/orders/:id', buildOrderHistory());
  await pressControl('radio', 'Orders');
  await pressButton(new RegExp(orderSummary.customerName));
  await screen.findByText('History');
  fakeApi.setResponse('GET /operator/orders', {
    data: [{ ...orderSummary, status: 'refunded' }],
  });

  await pressButton('Back');

  expect(await screen.findByText('Refunded')).toBeOnTheScreen();
});
