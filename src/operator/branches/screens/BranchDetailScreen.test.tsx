import { screen } from '@testing-library/react-native';
import { Share } from 'react-native';
import { buildBranchOverview } from '../../../../dev/fakeApi/fixtures/operator';
import { fakeApi } from '../../../../dev/testing/renderApp';
import { renderOperatorApp } from '../../../../dev/testing/renderOperatorApp';
import { pressButton } from '../../../../dev/testing/userActions';

const emptyBranch = buildBranchOverview({
  itemCount: 0,
  missingSetupSteps: ['menu', 'staff'],
});
const invitation = {
  id: 'invitation-1',
  role: 'staff',
  code: 'ABCDEFGHJKMN',
  expiresAt: '2027-07-13T08:00:00Z',
};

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

it('passes a new invitation code to the share sheet', async () => {
  const share = jest
    .spyOn(Share, 'share')
    .mockResolvedValue({ action: 'sharedAction' });
  fakeApi.setResponse('POST /invitations', invitation);
  await openBranch();
  await pressButton(/Invite the staff/);

  await pressButton('Invite staff');
  await pressButton('Share code');

  expect(share).toHaveBeenCalledWith({
    message: expect.stringContaining('ABCD-EFGH-JKMN'),
  });
});

it('removes a staff member after a confirmation', async () => {
  fakeApi.setResponse('GET /members', {
    data: [{ id: 'member-1', displayName: 'Murat', role: 'staff' }],
  });
  fakeApi.setResponse('DELETE /members/:id');
  await openBranch();
  await pressButton(/2 staff members/);

  await pressButton('Remove Murat');
  await pressButton('Remove');

  await screen.findByText('Murat was removed.');
  expect(fakeApi.getRequests('DELETE /members/:id')).toMatchObject([
    { params: { id: 'member-1' } },
  ]);
});

it.each([
  ['deleted', '“Backstube Morgenrot” was deleted.'],
  [
    'deactivated',
    'Deactivated instead of deleted: “Backstube Morgenrot” is still in use.',
  ],
])('reports the deletion outcome %s', async (outcome, expected) => {
  fakeApi.setResponse('DELETE /branches/:id', { outcome });
  await openBranch();
  await pressButton('Edit');

  await pressButton('Delete branch');
  await pressButton('Delete');

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});
