import AxeBuilder from '@axe-core/playwright';
import { test as base, expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import {
  serializePersistedState,
  tokenStorageKey,
} from '../../dev/fakes/fakeStorage';
import { i18n } from '../../src/i18n';
import { startServers, type Servers } from './servers';
import { TestApi } from './TestApi';

interface OpenAppOptions {
  token?: string;
  /** Store slices that the app finds at its first start. */
  persistedState?: Record<string, object>;
  path?: string;
}

interface Fixtures {
  /** The server's clock stays at this instant, and the browser's starts there. */
  now: string;
  hasDemoData: boolean;
  servers: Servers;
  api: TestApi;
  /** The app's text in the project's language. */
  t: TFunction;
  /** Opens the app in a new tab, which acts as a phone of its own. */
  openApp: (options?: OpenAppOptions) => Promise<Page>;
  /** Saves a screenshot, and fails on a serious accessibility violation. */
  captureScreen: (page: Page, name: string) => Promise<void>;
}

async function simulateSafeArea(page: Page): Promise<void> {
  const hasNotch = (page.viewportSize()?.height ?? 0) > 800;
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', {
    insets: hasNotch ? { top: 47, bottom: 34 } : { top: 20 },
  });
}

async function waitForImages(page: Page): Promise<void> {
  await page.evaluate(async () => {
    await document.fonts.ready;
    await Promise.allSettled(
      [...document.images].map(image => {
        image.loading = 'eager';
        return image.decode();
      }),
    );
  });
}

/** Toasts and sheets are animated in JavaScript, which the screenshot's `animations` option ignores. */
async function waitForOverlayAnimations(page: Page): Promise<void> {
  await page.evaluate(async () => {
    const readAnimatedValues = () =>
      [...document.querySelectorAll('[role=alert], [role=dialog]')]
        .map(element => [
          element.getBoundingClientRect().y,
          element.closest<HTMLElement>('[style*=opacity]')?.style.opacity,
        ])
        .join();
    const minStableFrameCount = 3;
    let stableFrameCount = 0;
    while (stableFrameCount < minStableFrameCount) {
      const values = readAnimatedValues();
      await new Promise(requestAnimationFrame);
      stableFrameCount =
        readAnimatedValues() === values ? stableFrameCount + 1 : 0;
    }
  });
}

async function findSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`),
    );
}

export const test = base.extend<Fixtures>({
  // A Tuesday morning.
  now: ['2027-03-09T10:00:00+01:00', { option: true }],
  hasDemoData: [true, { option: true }],

  servers: [
    async ({ now, hasDemoData }, use) => {
      const servers = await startServers(now, hasDemoData);
      await use(servers);
      await servers.stop();
    },
    { auto: true },
  ],

  api: ({ servers }, use) => use(new TestApi(servers.apiUrl)),

  t: ({ locale }, use) => use(i18n.getFixedT(String(locale).slice(0, 2))),

  openApp: async ({ servers, context, now }, use) => {
    await context.clock.setSystemTime(now);
    await use(async ({ token, persistedState = {}, path = '/' } = {}) => {
      const page = await context.newPage();
      const entries = serializePersistedState(persistedState);
      if (token) {
        entries.push([tokenStorageKey, token]);
      }
      await page.addInitScript(initialEntries => {
        if (
          window === window.top &&
          location.protocol === 'http:' &&
          sessionStorage.length === 0
        ) {
          initialEntries.forEach(([key, value]) =>
            sessionStorage.setItem(key, value),
          );
        }
      }, entries);
      page.on('pageerror', error => expect.soft(error).toBeUndefined());
      await simulateSafeArea(page);
      await page.goto(servers.previewUrl + path);
      return page;
    });
  },

  captureScreen: ({ locale }, use) =>
    use(async (page, name) => {
      await waitForImages(page);
      await waitForOverlayAnimations(page);
      await page.screenshot({
        path: `build/screenshots/${locale}/${name}.png`,
        animations: 'disabled',
        // A phone draws notifications outside the app.
        style: '#notifications { display: none !important; }',
      });
      expect.soft(await findSeriousViolations(page), name).toEqual([]);
    }),
});

export { expect };
