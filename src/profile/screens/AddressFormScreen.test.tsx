import { screen } from '@testing-library/react-native';
import { buildProfile } from '../../../dev/fakeApi/fixtures/account';
import { fakeApi, renderApp } from '../../../dev/testing/renderApp';
import { fillField, pressButton } from '../../../dev/testing/userActions';

const address = {
  id: 'address-1',
  street: 'Ratinger Straße 5',
  postcode: '40213',
  city: 'Düsseldorf',
  phone: '0211 123456',
};

beforeEach(async () => {
  fakeApi.setResponse('GET /addresses', { data: [address] });
  fakeApi.setResponse('PATCH /addresses/:id', address);
  fakeApi.setResponse('DELETE /addresses/:id');
  await renderApp({ profile: buildProfile() });
  await pressButton('Profile');
  await pressButton(/Delivery addresses/);
  await pressButton(/Ratinger/);
});

it('fills in the selected town for a new address', async () => {
  await pressButton('Back');

  await pressButton('Add address');

  expect(await screen.findByLabelText('Town')).toHaveDisplayValue('Düsseldorf');
});

it('saves a postcode typed with spaces around it', async () => {
  await fillField('Postcode', ' 40215 ');
  await pressButton('Save');

  await screen.findByText('Saved');
  expect(fakeApi.getRequests('PATCH /addresses/:id')[0].body).toMatchObject({
    postcode: '40215',
  });
});

it('names the problem of an invalid postcode', async () => {
  await fillField('Postcode', '4021');
  await pressButton('Save');

  expect(await screen.findByText('A postcode has 5 digits.')).toBeOnTheScreen();
});

it('keeps the input when saving fails', async () => {
  fakeApi.setError('PATCH /addresses/:id', 500, 'internal_error');

  await fillField('Note', 'Back door');
  await pressButton('Save');

  await screen.findByText(/went wrong on our side/);
  expect(screen.getByDisplayValue('Back door')).toBeOnTheScreen();
});

it('asks before discarding changes', async () => {
  await fillField('Note', 'Back door');
  await pressButton('Back');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

it('deletes the address after a confirmation', async () => {
  await pressButton('Delete address');
  await pressButton('Delete');

  await screen.findByText('Address deleted');
  expect(fakeApi.getRequests('DELETE /addresses/:id')).toHaveLength(1);
});
