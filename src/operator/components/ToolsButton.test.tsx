import { screen } from '@testing-library/react-native';
import { incident } from '../../../dev/fakeApi/fixtures/operator';
import { fakeApi } from '../../../dev/testing/renderApp';
import { renderOperatorApp } from '../../../dev/testing/renderOperatorApp';

it('reports the incident count as a lower bound when the list has another page', async () => {
  fakeApi.setResponse('GET /operator/incidents', {
    data: Array(30).fill(incident),
    nextCursor: 'page-2',
  });

  await renderOperatorApp();

  expect(
    await screen.findByRole('button', {
      name: 'Administration, Over 30 open incidents',
    }),
  ).toBeOnTheScreen();
});
