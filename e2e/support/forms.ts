import { expect, type Locator, type Page } from '@playwright/test';
import { getButton } from './userActions';

export async function fillFields(
  page: Page,
  textsByLabel: Record<string, string>,
): Promise<void> {
  for (const [name, text] of Object.entries(textsByLabel)) {
    await page.getByRole('textbox', { name, exact: true }).fill(text);
  }
}

export function getRadio(page: Page, name: string): Locator {
  return page.getByRole('radio', { name, exact: true });
}

/** Finds a button whose accessible name continues with a subtitle or value. */
export function getButtonByPrefix(page: Page, prefix: string): Locator {
  return getButton(page, new RegExp(`^${prefix}`));
}

export async function selectOption(
  page: Page,
  label: string,
  optionLabel: string,
): Promise<void> {
  await getButtonByPrefix(page, `${label}: `).click();
  await getRadio(page, optionLabel).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

export async function saveForm(page: Page): Promise<void> {
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Save')).toBeHidden();
}

export async function uploadFile(
  page: Page,
  buttonLabel: string,
  buffer: Buffer,
): Promise<void> {
  const chooserPromise = page.waitForEvent('filechooser');
  await getButton(page, buttonLabel).click();
  const chooser = await chooserPromise;
  await chooser.setFiles({ name: 'photo.png', mimeType: 'image/png', buffer });
}
