import { screen } from '@testing-library/react-native';
import { incident } from '../../../../dev/fakeApi/fixtures/operator';
import { fakeApi } from '../../../../dev/testing/renderApp';
import { renderOperatorApp } from '../../../../dev/testing/renderOperatorApp';
import { fillField, pressButton } from '../../../../dev/testing/userActions';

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
