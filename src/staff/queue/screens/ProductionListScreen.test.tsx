import { screen } from '@testing-library/react-native';
import { acceptedOrder } from '../../../../dev/fakeApi/fixtures/queue';
import { fakeApi } from '../../../../dev/testing/renderApp';
import { renderCounter } from '../../../../dev/testing/renderCounter';
import { pressButton, pressControl } from '../../../../dev/testing/userActions';

const laterList = {
  date: '2099-01-05',
  orderCount: 3,
  items: [
    { name: 'Kaiserbrötchen', qty: 24, openQty: 20 },
    { name: 'Dein Snack', qty: 6, openQty: 6 },
  ],
  components: [{ name: 'Gouda', qty: 4, openQty: 4 }],
};

beforeEach(async () => {
  fakeApi.setResponse('GET /branches/:id/production', ({ query: { date } }) =>
    date === laterList.date
      ? laterList
      : { date, orderCount: 0, items: [], components: [] },
  );
  await renderCounter([{ ...acceptedOrder, dueAt: '2099-01-05T08:00:00Z' }]);
  await pressButton('Production');
});

it('shows the empty state on a day without orders', async () => {
  expect(await screen.findByText('Nothing ordered')).toBeOnTheScreen();
});

it('lists the totals per item and component of the chosen day', async () => {
  await pressControl('radio', 'Mon, 5 Jan 2099');

  expect(await screen.findByText('24')).toBeOnTheScreen();
  expect(screen.getByText('4 to prepare')).toBeOnTheScreen();
});
