import { screen } from '@testing-library/react-native';
import {
  collectedOrder,
  otherPaidOrder,
} from '../../../../dev/fakeApi/fixtures/queue';
import { fakeApi } from '../../../../dev/testing/renderApp';
import { renderCounter } from '../../../../dev/testing/renderCounter';
import { fillField, pressButton } from '../../../../dev/testing/userActions';

const ordersBySearch = { '': [otherPaidOrder], '14': [collectedOrder] };

beforeEach(async () => {
  fakeApi.setResponse('GET /branches/:id/orders', ({ query }) => ({
    data: ordersBySearch[query.search ?? ''] ?? [],
  }));
  await renderCounter();
  await pressButton('Find an order');
});

it('finds a finished order by its number', async () => {
  await fillField('Number or name', ' 14 ');

  expect(await screen.findByText('Collected')).toBeOnTheScreen();
});

it('shows the empty state without a match', async () => {
  await fillField('Number or name', '99');

  expect(await screen.findByText('Nothing found')).toBeOnTheScreen();
});
