import type { Page, Route } from '@playwright/test';
import type { ErrorCode } from '../../src/api/generated';

type Restore = () => Promise<void>;

async function interceptRequests(
  page: Page,
  pathPattern: RegExp,
  handler: (route: Route) => unknown,
): Promise<Restore> {
  const matchesUrl = (url: URL) => pathPattern.test(url.pathname);
  await page.route(matchesUrl, handler);
  return () => page.unroute(matchesUrl, handler);
}

/** Leaves matching requests unanswered until the returned function is called. */
export async function holdRequests(
  page: Page,
  pathPattern: RegExp,
): Promise<() => void> {
  let releaseRequests = () => {};
  const released = new Promise<void>(resolve => (releaseRequests = resolve));
  await interceptRequests(page, pathPattern, route =>
    released.then(() => route.fallback()),
  );
  return releaseRequests;
}

/** Answers matching requests with an API error until the returned function is called. */
export function failRequests(
  page: Page,
  pathPattern: RegExp,
  code: ErrorCode = 'internal_error',
): Promise<Restore> {
  return interceptRequests(page, pathPattern, route =>
    route.fulfill({
      status: code === 'internal_error' ? 500 : 409,
      json: { code, message: code },
    }),
  );
}

/** Lets the next matching request reach the server, and drops its response. */
export async function dropNextResponse(
  page: Page,
  urlPattern: RegExp,
): Promise<void> {
  await page.route(
    urlPattern,
    async route => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
}
