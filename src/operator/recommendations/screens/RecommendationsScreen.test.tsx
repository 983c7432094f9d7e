import { screen } from '@testing-library/react-native';
import { fakeApi } from '../../../../dev/testing/renderApp';
import { renderOperatorApp } from '../../../../dev/testing/renderOperatorApp';
import {
  fillField,
  pressButton,
  pressControl,
} from '../../../../dev/testing/userActions';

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
  fakeApi.setResponse('PATCH /recommendations/:id', recommendation);
  await renderOperatorApp();
  await pressButton('Recommendations');
});

function getPatchBody() {
  return fakeApi.getRequests('PATCH /recommendations/:id')[0].body;
}

it('marks a recommendation as contacted from the list', async () => {
  await pressButton('Mark as contacted: Bäckerei Huber');

  await screen.findByText('Saved');
  expect(getPatchBody()).toEqual({ status: 'contacted' });
});

it('sends only the fields that were edited in the form', async () => {
  await pressButton(/^Bäckerei Huber/);

  await fillField('Note', 'Rückruf am Montag');
  await pressButton('Save');

  await screen.findByText('Saved');
  expect(getPatchBody()).toEqual({ note: 'Rückruf am Montag' });
});

it('filters by status', async () => {
  await pressControl('radio', 'Closed');

  expect(
    await screen.findByText('No recommendation has this status right now.'),
  ).toBeOnTheScreen();
});

it('clears a status filter that has no results', async () => {
  await pressControl('radio', 'Closed');

  await pressButton('Show all');

  expect(await screen.findByText('Bäckerei Huber')).toBeOnTheScreen();
});
