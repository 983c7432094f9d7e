import { screen, userEvent } from '@testing-library/react-native';
import { buildProfile } from '../../dev/fakeApi/fixtures/account';
import { branch } from '../../dev/fakeApi/fixtures/catalog';
import { fakeApi, renderApp, services } from '../../dev/testing/renderApp';
import { fillField, pressButton } from '../../dev/testing/userActions';

const staffProfile = buildProfile({ role: 'staff', branchId: branch.id });

async function openAddresses() {
  await renderApp({ profile: buildProfile() });
  await pressButton('Profile');
  await pressButton(/Delivery addresses/);
}

it('opens a tab on a long press', async () => {
  await renderApp({ profile: buildProfile() });

  await userEvent.longPress(await screen.findByLabelText('Profile'), {
    duration: 600,
  });

  expect(await screen.findByText('Delivery addresses')).toBeOnTheScreen();
});

it('opens the customer tabs when a staff member switches the view', async () => {
  await renderApp({ profile: staffProfile });
  await pressButton('Profile');

  await pressButton('Switch to shopping');

  expect(
    await screen.findByRole('button', { name: 'Shops' }),
  ).toBeOnTheScreen();
});

it('opens the staff tabs when the role changes on a shared screen', async () => {
  await openAddresses();

  fakeApi.setResponse('GET /profile', staffProfile);
  services.push.emitEvent({ type: 'profile_changed' });

  expect(
    await screen.findByRole('button', { name: 'Queue' }),
  ).toBeOnTheScreen();
});

it('opens Sign-in when the session expires on an edited form', async () => {
  await openAddresses();
  await pressButton('Add address');
  await fillField('Postcode', '40213');

  services.push.emitMessage({ kind: 'unauthorized' });

  expect(await screen.findByText(/^Your session has ended/)).toBeOnTheScreen();
});
