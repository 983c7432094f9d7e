import type { Page } from '@playwright/test';
import { expect, test } from '../support/fixtures';
import { createGuestOptions, getCheckbox, getRow } from '../support/shopping';
import { getButton, getText } from '../support/userActions';

// The other flows run with reduced motion.
test.use({ contextOptions: { reducedMotion: 'no-preference' } });

let page: Page;

test.beforeEach(async ({ api, openApp }) => {
  page = await openApp(await createGuestOptions(api));
  await getRow(page, 'Backstube Morgenrot').click();
});

test('a group of 1 to 2 disables Add at 0 and rejects the third selection', async () => {
  await getRow(page, 'Build your snack').click();
  await getCheckbox(page, 'Kaiserbrötchen').click();
  await page.getByRole('tab', { name: 'Extras' }).click();
  await expect(getText(page, 'Still missing: Belag')).toBeVisible();
  await expect(getButton(page, 'Add')).toBeDisabled();

  await getButton(page, 'Choose').click();
  await getCheckbox(page, 'Kochschinken').click();
  await getCheckbox(page, 'Gouda').click();
  await getCheckbox(page, 'Salami').click();
  await expect(page.getByRole('alert')).toContainText('at most 2');
  await expect(getCheckbox(page, 'Salami')).not.toBeChecked();

  await getButton(page, 'Next').click();
  await getButton(page, 'Add').click();
  await expect(getButton(page, 'Cart, 1 item')).toBeInViewport();
});

test('a category chip scrolls to its category', async () => {
  await page.getByRole('radio', { name: 'Snacks' }).click();

  await expect(page.getByRole('heading', { name: 'Snacks' })).toBeInViewport();
  await expect(page.getByRole('radio', { name: 'Snacks' })).toBeChecked();
});

test('the pinned chips follow the scroll position', async () => {
  const lastChip = page.getByRole('radio', { name: 'Getränke' });
  await getRow(page, 'Kaiserbrötchen').hover();

  // The list grows as its rows are measured.
  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    expect(await lastChip.isChecked()).toBe(true);
  }).toPass({ timeout: 20_000 });

  await expect(lastChip).toBeInViewport();
});

test('an item can be added from the menu search', async () => {
  await getButton(page, 'Search the menu').click();
  await page.getByRole('searchbox').fill('kaesebroetchen');

  await getButton(page, 'Add Käsebrötchen').click();

  await expect(getButton(page, 'Cart, 1 item')).toBeInViewport();
});

test('the allergen filter still applies after a restart', async () => {
  await getButton(page, 'Filter').click();
  await getCheckbox(page, 'Wheat').click();
  await getButton(page, /^Show \d+ items$/).click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await page.reload();
  await getRow(page, 'Backstube Morgenrot').click();

  await expect(getText(page, /^Your filter hides \d+ items/)).toBeVisible();
  await expect(getRow(page, 'Kaiserbrötchen')).toBeHidden();
});

test('a double tap in the item sheet adds the item once', async () => {
  await getRow(page, 'Kaiserbrötchen').click();

  await getButton(page, 'Add · €0.55').dblclick();

  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(getButton(page, 'Cart, 1 item')).toBeVisible();
});
