import type { Locator, Page } from '@playwright/test';

/** Ignores the text of screens that lie below the visible one. */
export function getText(page: Page, text: string | RegExp): Locator {
  return page
    .getByText(text, { exact: true })
    .and(page.locator(':visible:not([aria-hidden="true"] *)'));
}

export function getButton(
  scope: Page | Locator,
  name: string | RegExp,
): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

/** Signs in through the fake issuer's page, by the label of one of its buttons. */
export async function signIn(
  page: Page,
  loginLabel: string | RegExp,
): Promise<void> {
  const popupPromise = page.waitForEvent('popup');
  await getButton(page, /Google/).click();
  const popup = await popupPromise;
  await popup
    .getByRole('button', { name: loginLabel })
    .click({ noWaitAfter: true });
}
