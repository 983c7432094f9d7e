import { screen } from '@testing-library/react-native';
import { fakeApi } from '../../../../dev/testing/renderApp';
import { renderOperatorApp } from '../../../../dev/testing/renderOperatorApp';
import {
  fillField,
  pressButton,
  pressControl,
} from '../../../../dev/testing/userActions';

it('clears a search that has no results', async () => {
  await renderOperatorApp();
  await fillField('Search branch or town', 'Bamberg');

  await pressButton('Show all');

  expect(await screen.findByText('Backstube Morgenrot')).toBeOnTheScreen();
});

it('omits the branch count of a shop when the branches fail to load', async () => {
  fakeApi.setError('GET /operator/branches', 500, 'internal_error');
  await renderOperatorApp();

  await pressControl('radio', 'Shops');

  expect(
    await screen.findByRole('button', { name: /Morgenrot/ }),
  ).not.toHaveTextContent(/branch/);
});
