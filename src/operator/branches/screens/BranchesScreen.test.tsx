import { screen } from '@testing-library/react-native';
import { renderOperatorApp } from '../../../../dev/testing/renderOperatorApp';
import { fillField, pressButton } from '../../../../dev/testing/userActions';

it('clears a search that has no results', async () => {
  await renderOperatorApp();
  await fillField('Search branch or town', 'Bamberg');

  await pressButton('Show all');

  expect(await screen.findByText('Backstube Morgenrot')).toBeOnTheScreen();
});
