import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { buildProfile } from '../../../dev/fakeApi/fixtures/account';
import { fakeApi, renderApp } from '../../../dev/testing/renderApp';
import { fillField, pressButton } from '../../../dev/testing/userActions';
import { i18n } from '../../i18n';

beforeEach(async () => {
  await renderApp({ profile: buildProfile({ displayName: 'Lena' }) });
  await pressButton('Profile');
  await pressButton('Edit name and email');
});

it('closes without a confirmation when nothing was changed', async () => {
  await pressButton('Close');

  expect(screen.queryByText('Your details')).toBeNull();
});

it('keeps the input when discarding is cancelled', async () => {
  await fillField('Name', 'Magdalena');

  await pressButton('Close');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Magdalena');
});

it('opens with the saved values after the input was discarded', async () => {
  await fillField('Name', 'Magdalena');
  await pressButton('Close');
  await pressButton('Discard');

  await pressButton('Edit name and email');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Lena');
});

it('opens with the new values after a save', async () => {
  await fillField('Name', 'Magdalena');
  await pressButton('Save');
  await screen.findByText('Saved');

  await pressButton('Edit name and email');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Magdalena');
});

it('keeps the input after a failed save', async () => {
  fakeApi.setError('PATCH /profile', 500, 'internal_error');
  await fillField('Name', 'Magdalena');

  await pressButton('Save');

  await screen.findByRole('alert');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Magdalena');
});

it('announces a failed save to screen readers', async () => {
  const announce = jest
    .mocked(AccessibilityInfo.announceForAccessibility)
    .mockClear();
  fakeApi.setError('PATCH /profile', 500, 'internal_error');

  await pressButton('Save');

  await waitFor(() =>
    expect(announce).toHaveBeenCalledWith(i18n.t('errors.internal_error')),
  );
});
