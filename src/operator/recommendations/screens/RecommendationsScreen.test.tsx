import { screen } from '@testing-library/react-native';
import { fakeApi } from '../../../../dev/testing/renderApp';
import { renderOperatorApp } from '../../../../dev/testing/renderOperatorApp';
import { pressButton, pressControl } from '../../../../dev/testing/userActions';

const recommendation = {
  id: 'recommendation-1',
  shopName: 'Bäckerei Huber',
  townName: 'Kemnath',
  status: 'new',
  createdAt: '2027-01-04T09:00:00Z',
};

beforeEach(async () => {
  fakeApi.setResponse('GET /recommendations', ({ query }) => ({
    data: query.status === 'closed' ? [] : [recommendation],
  }));
  await renderOperatorApp();
  await pressButton('Recommendations');
});

it('moves a recommendation to contacted', async () => {
  fakeApi.setResponse('PATCH /recommendations/:id', recommendation);
  await pressButton(/Bäckerei Huber/);

  await pressControl('radio', 'Contacted');
  await pressButton('Save');

  await screen.findByText('Saved');
  expect(fakeApi.getRequests('PATCH /recommendations/:id')).toMatchObject([
    { body: { status: 'contacted' } },
  ]);
});

it('filters by status', async () => {
  await pressControl('radio', 'Closed');

  expect(
    await screen.findByText('No recommendation has this status right now.'),
  ).toBeOnTheScreen();
});
