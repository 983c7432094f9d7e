import { screen } from '@testing-library/react-native';
import { Share } from 'react-native';
import { fakeApi } from '../../../../dev/testing/renderApp';
import { renderOperatorApp } from '../../../../dev/testing/renderOperatorApp';
import { pressButton } from '../../../../dev/testing/userActions';

const invitation = {
  id: 'invitation-1',
  role: 'staff',
  code: 'ABCDEFGHJKMN',
  expiresAt: '2027-07-13T08:00:00Z',
};

beforeEach(async () => {
  fakeApi.setResponse('GET /members', {
    data: [{ id: 'member-1', displayName: 'Murat', role: 'staff' }],
  });
  fakeApi.setResponse('GET /invitations', { data: [] });
  await renderOperatorApp();
  await pressButton(/Backstube Morgenrot/);
  await screen.findByText('All set: this branch can sell.');
  await pressButton(/2 staff members/);
});

it('passes a new invitation code to the share sheet', async () => {
  const share = jest
    .spyOn(Share, 'share')
    .mockResolvedValue({ action: 'sharedAction' });
  fakeApi.setResponse('POST /invitations', invitation);

  await pressButton('Invite staff');
  await pressButton('Share code');

  expect(share).toHaveBeenCalledWith({
    message: expect.stringContaining('ABCD-EFGH-JKMN'),
  });
});

it('removes a staff member after a confirmation', async () => {
  fakeApi.setResponse('DELETE /members/:id');

  await pressButton('Remove Murat');
  await pressButton('Remove');

  await screen.findByText('Murat was removed.');
  expect(fakeApi.getRequests('DELETE /members/:id')).toMatchObject([
    { params: { id: 'member-1' } },
  ]);
});
