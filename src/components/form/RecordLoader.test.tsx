import { screen } from '@testing-library/react-native';
import { towns } from '../../../dev/fakeApi/fixtures/catalog';
import { fakeApi } from '../../../dev/testing/renderApp';
import { renderOperatorApp } from '../../../dev/testing/renderOperatorApp';
import { fillField, pressButton } from '../../../dev/testing/userActions';

it('shows the saved values in a form that is reopened during the refetch', async () => {
  const savedTown = { ...towns[1], name: 'Kemnath-Stadt' };
  let resolveRefetch;
  const refetchResponse = new Promise(resolve => (resolveRefetch = resolve));
  fakeApi.setResponse('PATCH /towns/:id', () => {
    fakeApi.setResponse('GET /operator/towns', () => refetchResponse);
    return savedTown;
  });
  await renderOperatorApp();
  await pressButton('Towns');
  await pressButton(/Kemnath/);
  await fillField('Name', savedTown.name);
  await pressButton('Save');

  await pressButton(/Kemnath/);
  resolveRefetch({ data: [savedTown] });

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue(
    savedTown.name,
  );
});
