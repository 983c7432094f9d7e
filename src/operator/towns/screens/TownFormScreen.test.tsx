import { screen, waitFor } from '@testing-library/react-native';
import { towns } from '../../../../dev/fakeApi/fixtures/catalog';
import { fakeApi } from '../../../../dev/testing/renderApp';
import { renderOperatorApp } from '../../../../dev/testing/renderOperatorApp';
import { fillField, pressButton } from '../../../../dev/testing/userActions';
import { i18n } from '../../../i18n';

async function renameTown(name: string) {
  await renderOperatorApp();
  await pressButton('Towns');
  await pressButton(/Kemnath/);
  await fillField('Name', name);
  await pressButton('Save');
}

it('sends only the fields that were edited', async () => {
  fakeApi.setResponse('PATCH /towns/:id', towns[1]);

  await renameTown('Kemnath-Stadt');

  await screen.findByText('Saved');
  expect(fakeApi.getRequests('PATCH /towns/:id')[0].body).toEqual({
    name: 'Kemnath-Stadt',
  });
});

it('clears the name_taken error when the name is edited', async () => {
  fakeApi.setError('PATCH /towns/:id', 409, 'name_taken');
  await renameTown('Düsseldorf');
  const error = await screen.findByText(i18n.t('errors.name_taken'));

  await fillField('Name', 'Bamberg');

  await waitFor(() => expect(error).not.toBeOnTheScreen());
});
