import { screen } from '@testing-library/react-native';
import { incident } from '../../../../dev/fakeApi/fixtures/operator';
import { fakeApi } from '../../../../dev/testing/renderApp';
import { renderOperatorApp } from '../../../../dev/testing/renderOperatorApp';
import { pressButton } from '../../../../dev/testing/userActions';

it('opens on the incidents while one is open', async () => {
  fakeApi.setResponse('GET /operator/incidents', { data: [incident] });
  await renderOperatorApp();
  await pressButton('Administration, 1 open incident');

  await pressButton(/Support/);

  expect(await screen.findByRole('radio', { name: 'Incidents' })).toBeChecked();
});
