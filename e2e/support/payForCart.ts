import type { Page } from '@playwright/test';
import { getButton } from './userActions';

/** Opens the cart from a menu and approves its payment. */
export async function payForCart(page: Page): Promise<void> {
  await getButton(page, /^Cart, /).click();
  await getButton(page, /^Order and pay/).click();
  await page.frameLocator('iframe').locator('button[value=approved]').click();
}
