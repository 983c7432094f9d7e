import { expect, test } from '../support/fixtures';
import { getButton, openTab } from '../support/userActions';

test.use({ contextOptions: { reducedMotion: 'no-preference' } });

function closeNextSheetOnMount() {
  const observer = new MutationObserver(() => {
    const closeButton = document.querySelector<HTMLElement>(
      '[role="dialog"] [aria-label="Close"]',
    );
    if (closeButton) {
      observer.disconnect();
      closeButton.click();
      document.body.dataset.isCloseClicked = 'true';
    }
  });
  observer.observe(document.body, { subtree: true, childList: true });
}

async function clickBackdrop(page) {
  await page
    .getByLabel('Bottom sheet backdrop')
    .click({ position: { x: 20, y: 20 } });
}

test('a sheet closes when Close is pressed before it has expanded', async ({
  api,
  openApp,
}) => {
  const page = await openApp({ token: await api.createSession() });
  await openTab(page, 'Profile');
  await page.evaluate(closeNextSheetOnMount);

  await getButton(page, 'Privacy').click();

  await expect(page.locator('body')).toHaveAttribute('data-is-close-clicked');
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a sheet opens again after its backdrop closed it', async ({
  api,
  openApp,
}) => {
  const page = await openApp({ token: await api.createSession() });
  await openTab(page, 'Profile');
  await getButton(page, 'Privacy').click();
  await expect(page.getByRole('dialog')).toBeInViewport({
    ratio: 1,
  });
  await clickBackdrop(page);
  await expect(page.getByRole('dialog')).toBeHidden();

  await getButton(page, 'Privacy').click();

  await expect(getButton(page, 'Close')).toBeInViewport();
});

test('the backdrop asks before it discards typed text', async ({
  api,
  openApp,
}) => {
  const page = await openApp({ token: await api.createSession() });
  await openTab(page, 'Profile');
  await getButton(page, 'Edit name and email').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Magdalena');
  await expect(getButton(page, 'Save')).toBeInViewport({ ratio: 1 });

  await clickBackdrop(page);
  await getButton(page, 'Keep editing').click();

  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue(
    'Magdalena',
  );
});

test.describe('in a desktop window', () => {
  test.use({ viewport: { width: 1440, height: 900 }, hasTouch: false });

  test('a sheet fills the width of the preview', async ({ api, openApp }) => {
    const page = await openApp({ token: await api.createSession() });
    await openTab(page, 'Profile');

    await getButton(page, 'Privacy').click();

    await expect(page.getByRole('dialog')).toHaveCSS('width', '390px');
  });
});
