import type { Page } from '@playwright/test';
import { fillFields, saveForm } from './forms';
import { getButton, openTab } from './userActions';

/** Ticks "None" for the food information of an item or component, and saves it. */
export async function saveProductForm(page: Page): Promise<void> {
  await page.getByRole('checkbox', { name: 'Allergens: none' }).click();
  await page.getByRole('checkbox', { name: 'Additives: none' }).click();
  await saveForm(page);
}

export async function createFirstCategory(
  page: Page,
  name: string,
): Promise<void> {
  await openTab(page, 'Menu');
  await getButton(page, 'New category').click();
  await fillFields(page, { Name: name });
  await saveForm(page);
}
