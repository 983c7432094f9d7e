import { screen } from '@testing-library/react-native';
import { menu } from '../../../../dev/fakeApi/fixtures/catalog';
import { openMenuAdmin } from '../../../../dev/testing/openMenuAdmin';
import { fakeApi } from '../../../../dev/testing/renderApp';
import {
  fillField,
  pressButton,
  pressControl,
} from '../../../../dev/testing/userActions';

beforeEach(async () => {
  fakeApi.setResponse('PATCH /component-groups/:id', menu.componentGroups[0]);
  await openMenuAdmin();
  await pressControl('radio', 'Components');
});

/** Returns the request body. */
async function saveGroup() {
  await pressButton('Save');
  await screen.findByText('Saved');
  return fakeApi.getRequests('PATCH /component-groups/:id')[0].body;
}

it('raises maxPick together with minPick', async () => {
  await pressButton('Edit Brot');

  await pressButton('At least: one more');

  expect(await saveGroup()).toMatchObject({ minPick: 2, maxPick: 2 });
});

it('sends only the fields that were edited', async () => {
  await pressButton('Edit Brot');

  await fillField('Name', 'Brötchen');

  expect(await saveGroup()).toEqual({ name: 'Brötchen' });
});
