import { screen } from '@testing-library/react-native';
import { buildProfile } from '../../../dev/fakeApi/fixtures/account';
import { fakeApi, renderApp } from '../../../dev/testing/renderApp';
import { renderShops } from '../../../dev/testing/shoppingActions';
import { fillField, pressButton } from '../../../dev/testing/userActions';

beforeEach(() => fakeApi.setResponse('POST /recommendations', {}));

it('takes the shop name from a search without results', async () => {
  await renderShops();
  await fillField(/^Search/, 'Goldkruste');
  await screen.findByText('No shop found');

  await pressButton('Recommend a shop');

  expect(await screen.findByLabelText('Shop name')).toHaveDisplayValue(
    'Goldkruste',
  );
});

it('requires a shop name', async () => {
  await renderApp({ profile: buildProfile() });
  await pressButton('Recommend a shop');

  await pressButton('Send recommendation');

  await screen.findByText('Please fill in this field.');
  expect(fakeApi.getRequests('POST /recommendations')).toEqual([]);
});

it('keeps the input of a guest who signs in', async () => {
  await renderShops();
  await pressButton('Recommend a shop');
  await fillField('Shop name', ' Goldkruste ');
  await pressButton('Sign in to send');
  await pressButton('Sign in with Google');

  await pressButton('Send recommendation');

  await screen.findByText('Thank you! We’ll ask them.');
  expect(fakeApi.getRequests('POST /recommendations')).toMatchObject([
    { body: { shopName: 'Goldkruste', townName: 'Düsseldorf' } },
  ]);
});
