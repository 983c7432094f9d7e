import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import type { Branch } from '../../src/api/generated';
import { test as base } from './counter';
import { getButtonByPrefix } from './forms';
import type { TestApi } from './TestApi';

export async function createEmptyBranch(
  api: TestApi,
  token: string,
  name = 'Morgenrot Bilk',
): Promise<Branch> {
  const { townId, shopId, postcode, phone, lat, lng, openingHours } =
    await api.findBranch();
  return api.send('POST /branches', {
    token,
    body: {
      name,
      street: 'Lorettostraße 4',
      townId,
      shopId,
      postcode,
      phone,
      lat,
      lng,
      openingHours,
    },
  });
}

export async function selectOperatorTool(
  page: Page,
  t: TFunction,
  title: string,
): Promise<void> {
  await getButtonByPrefix(page, t('operator.tools')).click();
  await getButtonByPrefix(page, title).click();
}

export const test = base.extend<{
  operatorToken: string;
  /** Starts the app as an operator and opens an entry of the administration sheet. */
  openOperatorTool: (title: string) => Promise<Page>;
}>({
  operatorToken: async ({ api }, use) =>
    use(
      await api.createSession({
        role: 'operator',
        displayName: 'Olga Brandt',
        email: 'olga@example.test',
      }),
    ),

  openOperatorTool: ({ openApp, operatorToken, t }, use) =>
    use(async title => {
      const page = await openApp({ token: operatorToken });
      await selectOperatorTool(page, t, title);
      return page;
    }),
});
