import { screen } from '@testing-library/react-native';
import { buildBranchOverview } from '../../../../dev/fakeApi/fixtures/operator';
import { fakeApi } from '../../../../dev/testing/renderApp';
import { renderOperatorApp } from '../../../../dev/testing/renderOperatorApp';
import { pressButton } from '../../../../dev/testing/userActions';

const emptyBranch = buildBranchOverview({
  itemCount: 0,
  missingSetupSteps: ['menu', 'staff'],
});

beforeEach(() => {
  fakeApi.setResponse('GET /operator/branches', {
    data: [
      emptyBranch,
      buildBranchOverview({ id: 'branch-2', name: 'Stammhaus' }),
    ],
  });
  fakeApi.setResponse('GET /members', { data: [] });
  fakeApi.setResponse('GET /invitations', { data: [] });
});

async function openBranch() {
  await renderOperatorApp();
  await pressButton(/Backstube Morgenrot/);
}

it('offers only the setup steps that are missing', async () => {
  await openBranch();

  expect(
    await screen.findByRole('button', { name: /Build the menu/ }),
  ).toBeOnTheScreen();
  expect(
    screen.queryByRole('button', { name: /Set the opening hours/ }),
  ).toBeNull();
});

it('copies the menu of the chosen branch', async () => {
  fakeApi.setResponse('POST /branches/:id/menu/copy');
  await openBranch();

  await pressButton(/Copy a menu/);
  await pressButton(/Stammhaus/);
  await pressButton('Copy');

  await screen.findByText('Menu copied');
  expect(fakeApi.getRequests('POST /branches/:id/menu/copy')).toMatchObject([
    { params: { id: 'branch-1' }, body: { sourceBranchId: 'branch-2' } },
  ]);
});

it('reloads the setup steps when the screen regains focus', async () => {
  await openBranch();
  await pressButton(/Invite the staff/);
  await screen.findByText('No staff yet');
  fakeApi.setResponse('GET /operator/branches', {
    data: [buildBranchOverview()],
  });

  await pressButton('Back');

  expect(
    await screen.findByText('All set: this branch can sell.'),
  ).toBeOnTheScreen();
});

it('opens the form of an inactive town', async () => {
  fakeApi.setResponse('GET /operator/branches', {
    data: [buildBranchOverview({ missingSetupSteps: ['town_active'] })],
  });
  await openBranch();

  await pressButton(/Activate the town/);

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Düsseldorf');
});
