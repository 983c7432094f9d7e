import type { Invitation, Profile, RewardList } from '../../src/api/generated';
import { expect } from '../support/fixtures';
import {
  fillFields,
  getButtonByPrefix,
  getRadio,
  saveForm,
  selectOption,
} from '../support/forms';
import { test } from '../support/operator';
import { getButton, getText, openTab } from '../support/userActions';

test('a new town is offered to customers', async ({
  api,
  openApp,
  operatorToken,
}) => {
  const page = await openApp({ token: operatorToken });
  await openTab(page, 'Towns');
  await getButton(page, 'New town').click();
  await fillFields(page, { Name: ' Bamberg ' });
  await selectOption(page, 'Federal state', 'Bavaria');

  await saveForm(page);

  expect(await api.findTown('Bamberg')).toMatchObject({ federalState: 'BY' });
});

test('a deleted town leaves the list', async ({ openApp, operatorToken }) => {
  const page = await openApp({ token: operatorToken });
  await openTab(page, 'Towns');
  await getButtonByPrefix(page, 'Arnsberg').click();

  await getButton(page, 'Delete town').click();
  await getButton(page, 'Delete').click();

  await expect(getButtonByPrefix(page, 'Düsseldorf')).toBeVisible();
  await expect(getButtonByPrefix(page, 'Arnsberg')).toBeHidden();
});

test('a shop with a branch is deactivated instead of deleted', async ({
  openApp,
  operatorToken,
}) => {
  const page = await openApp({ token: operatorToken });
  await getRadio(page, 'Shops').click();
  await getButtonByPrefix(page, 'Backstube Morgenrot').click();

  await getButton(page, 'Delete shop').click();
  await getButton(page, 'Delete').click();

  await expect(getButtonByPrefix(page, 'Backstube Morgenrot')).toContainText(
    'Inactive',
  );
});

test('a new reward is offered to customers', async ({
  api,
  openApp,
  operatorToken,
}) => {
  const page = await openApp({ token: operatorToken });
  await openTab(page, 'Rewards');
  await getButton(page, 'New reward').click();
  await fillFields(page, { Name: 'Nussecke', Cost: '45', Value: '2,3' });

  await saveForm(page);

  expect((await api.send<RewardList>('GET /rewards')).data).toContainEqual(
    expect.objectContaining({
      name: 'Nussecke',
      pointCost: 45,
      valueCents: 230,
    }),
  );
});

test('a deleted reward leaves the list', async ({ openApp, operatorToken }) => {
  const page = await openApp({ token: operatorToken });
  await openTab(page, 'Rewards');
  await getButtonByPrefix(page, 'Becher Kaffee').click();

  await getButton(page, 'Delete reward').click();
  await getButton(page, 'Delete').click();

  await expect(getButtonByPrefix(page, 'Laugenbrezel')).toBeVisible();
  await expect(getButtonByPrefix(page, 'Becher Kaffee')).toBeHidden();
});

test('the code of a revoked invitation is rejected', async ({
  api,
  openOperatorTool,
  operatorToken,
}) => {
  const { code } = await api.send<Invitation>('POST /invitations', {
    token: operatorToken,
    body: { role: 'operator' },
  });
  const token = await api.createSession();
  const page = await openOperatorTool('Operators');

  await getButton(page, 'Revoke invitation').click();
  await getButton(page, 'Revoke').click();

  await expect(getText(page, 'Invitation revoked')).toBeVisible();
  await expect(
    api.send('POST /profile/invitation', { token, body: { code } }),
  ).rejects.toThrow('invitation_invalid');
});

test('a removed operator becomes a customer', async ({
  api,
  openOperatorTool,
}) => {
  const token = await api.createSession({
    role: 'operator',
    displayName: 'Udo Lenz',
  });
  const page = await openOperatorTool('Operators');

  await getButton(page, 'Remove Udo Lenz').click();
  await getButton(page, 'Remove').click();

  await expect(getText(page, 'Udo Lenz was removed.')).toBeVisible();
  expect(await api.send<Profile>('GET /profile', { token })).toMatchObject({
    role: 'customer',
  });
});

test('operators who remove themselves get the customer tabs', async ({
  openOperatorTool,
}) => {
  const page = await openOperatorTool('Operators');

  await getButton(page, 'Remove Olga Brandt').click();
  await getButton(page, 'Remove').click();

  await expect(page.getByRole('tab', { name: 'Bonus' })).toBeVisible();
});
