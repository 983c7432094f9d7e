import { CommonActions } from '@react-navigation/native';
import { screen } from '@testing-library/react-native';
import { menu } from '../../../dev/fakeApi/fixtures/catalog';
import { openMenuAdmin } from '../../../dev/testing/openMenuAdmin';
import { fakeApi } from '../../../dev/testing/renderApp';
import { fillField, pressButton } from '../../../dev/testing/userActions';

afterEach(() => jest.restoreAllMocks());

it('disables Save while the screen of a saved form closes', async () => {
  // Jest has no closing transition, so this keeps the screen mounted.
  jest
    .spyOn(CommonActions, 'goBack')
    .mockReturnValue(CommonActions.setParams({}));
  fakeApi.setResponse('PATCH /categories/:id', menu.categories[0]);
  await openMenuAdmin();
  await pressButton('Edit Backwaren');
  await fillField('Name', 'Kuchen');

  await pressButton('Save');

  await screen.findByText('Saved');
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});
