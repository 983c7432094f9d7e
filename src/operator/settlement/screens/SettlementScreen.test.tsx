import { screen } from '@testing-library/react-native';
import { settlement } from '../../../../dev/fakeApi/fixtures/operator';
import { fakeApi } from '../../../../dev/testing/renderApp';
import { renderOperatorApp } from '../../../../dev/testing/renderOperatorApp';
import { pressButton } from '../../../../dev/testing/userActions';
import type { Profile } from '../../../api';
import { i18n } from '../../../i18n';

async function openSettlement(profile?: Partial<Profile>) {
  fakeApi.setResponse('GET /settlement', settlement);
  await renderOperatorApp(profile);
  await pressButton('Administration');
  await pressButton(/Settlement/);
}

it('describes the chart by its best day', async () => {
  await openSettlement();

  expect(
    await screen.findByRole('img', { name: /Best day: .*2 Jul.* with €12.50/ }),
  ).toBeOnTheScreen();
});

it('steps to the sales of the previous day', async () => {
  await openSettlement();

  await pressButton('Previous day');

  expect(screen.getByText('€5.50')).toBeOnTheScreen();
});

it('hides the figures of the last month shown when another month fails to load', async () => {
  await openSettlement();
  await screen.findByText('Owed to shops');
  fakeApi.setError('GET /settlement', 500, 'internal_error');

  await pressButton('Previous month');

  await screen.findByRole('button', { name: 'Try again' });
  expect(screen.queryByText('Owed to shops')).toBeNull();
});

it('asks for an email address before mailing the CSV', async () => {
  await openSettlement({ email: undefined });

  await pressButton('Email the CSV');

  expect(
    await screen.findByLabelText(i18n.t('profile.contact.email')),
  ).toBeOnTheScreen();
});
