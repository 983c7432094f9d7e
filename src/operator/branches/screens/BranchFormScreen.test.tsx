import { screen } from '@testing-library/react-native';
import { shop, towns } from '../../../../dev/fakeApi/fixtures/catalog';
import { fakeApi } from '../../../../dev/testing/renderApp';
import { renderOperatorApp } from '../../../../dev/testing/renderOperatorApp';
import {
  fillField,
  pressButton,
  pressControl,
} from '../../../../dev/testing/userActions';

beforeEach(() => renderOperatorApp());

it('selects a town that was created from the town field', async () => {
  const newTown = { ...towns[1], id: 'town-bamberg', name: 'Bamberg' };
  fakeApi.setResponse('POST /towns', () => {
    fakeApi.setResponse('GET /operator/towns', { data: [...towns, newTown] });
    return newTown;
  });
  await pressButton('New branch');
  await pressButton('Town: Choose');
  await screen.findByRole('radio', { name: 'Kemnath' });

  await pressButton('New town');
  await fillField('Name', 'Bamberg');
  await pressButton('Federal state: Choose');
  await pressControl('radio', 'Bavaria');
  await pressButton('Save');

  expect(
    await screen.findByRole('button', { name: 'Town: Bamberg' }),
  ).toBeOnTheScreen();
});

it('copies the opening hours of another branch of the shop', async () => {
  await pressButton('New branch');
  await pressButton(/^Shop: /);
  await pressControl('radio', shop.name);

  await pressButton('Copy a branch’s hours');
  await pressButton(/Marktgasse 12, Düsseldorf/);

  expect(await screen.findByLabelText('Monday: 06:00–18:00')).toBeOnTheScreen();
});

it.each([
  ['deleted', '“Backstube Morgenrot” was deleted.'],
  [
    'deactivated',
    'Deactivated instead of deleted: “Backstube Morgenrot” is still in use.',
  ],
])('reports the deletion outcome %s', async (outcome, expected) => {
  fakeApi.setResponse('DELETE /branches/:id', { outcome });
  await pressButton(/Backstube Morgenrot/);
  await pressButton('Edit');

  await pressButton('Delete branch');
  await pressButton('Delete');

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});
