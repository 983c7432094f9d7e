import type { Locator, Page } from '@playwright/test';
import type { TestApi } from './TestApi';

/** Returns the `openApp` options of a guest who has chosen a town. */
export async function createGuestOptions(
  api: TestApi,
  townName?: string,
): Promise<{ persistedState: Record<string, object> }> {
  const town = await api.findTown(townName);
  return {
    persistedState: { settings: { hasSkippedSignIn: true, townId: town.id } },
  };
}

/** Finds a card or row, whose accessible name continues with its details. */
export function getRow(page: Page, title: string): Locator {
  return page
    .getByRole('button')
    .filter({ has: page.getByText(title, { exact: true }) });
}

export function getCheckbox(page: Page, name: string): Locator {
  return page
    .getByRole('checkbox')
    .filter({ has: page.getByText(name, { exact: true }) });
}
