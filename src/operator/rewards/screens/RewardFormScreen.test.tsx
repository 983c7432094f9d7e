import { screen } from '@testing-library/react-native';
import { fakeApi } from '../../../../dev/testing/renderApp';
import { renderOperatorApp } from '../../../../dev/testing/renderOperatorApp';
import { fillField, pressButton } from '../../../../dev/testing/userActions';

const reward = {
  id: 'reward-1',
  name: 'Kaffee',
  description: '',
  pointCost: 40,
  valueCents: 220,
  stock: 5,
  active: true,
};

async function saveField(label: string, text: string) {
  fakeApi.setResponse('GET /operator/rewards', { data: [reward] });
  fakeApi.setResponse('PATCH /rewards/:id', reward);
  await renderOperatorApp();
  await pressButton('Rewards');
  await pressButton(/Kaffee/);
  await fillField(label, text);
  await pressButton('Save');
  await screen.findByText('Saved');
  return fakeApi.getRequests('PATCH /rewards/:id')[0]?.body;
}

it('does not send a stock that was not edited', async () => {
  expect(await saveField('Cost', '50')).not.toHaveProperty('stock');
});

it('makes the stock unlimited when it is emptied', async () => {
  expect(await saveField('Stock', '')).toHaveProperty('stock', null);
});
