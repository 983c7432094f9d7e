import {
  fireEventAsync,
  screen,
  userEvent,
} from '@testing-library/react-native';
import type { NewOrder, Order, Profile, Quote } from '../../src/api';
import type { CartLine } from '../../src/store/slices/cartSlice';
import type { Settings } from '../../src/store/slices/settingsSlice';
import { buildProfile } from '../fakeApi/fixtures/account';
import { branch, items, menu } from '../fakeApi/fixtures/catalog';
import {
  approval,
  buildCartLine,
  buildDraft,
  buildQuote,
} from '../fakeApi/fixtures/checkout';
import { fakeApi, renderApp } from './renderApp';
import { pressButton } from './userActions';

interface OpenCartOptions {
  lines?: CartLine[];
  profile?: Profile;
  settings?: Partial<Settings>;
}

export function listSentOrders(): NewOrder[] {
  return fakeApi
    .getRequests('POST /orders')
    .map(({ body }) => body as NewOrder);
}

/** Makes `order` the server's state of whichever order the app has sent. */
export function setServerOrder(order: Order): void {
  fakeApi.setResponse('GET /orders/:id', ({ params }) => ({
    ...order,
    id: params.id,
  }));
  fakeApi.setResponse('POST /payments/:id/capture', () => ({
    ...order,
    id: listSentOrders().at(-1)?.id,
  }));
}

/** Sets the responses of a checkout that reaches the approval page. */
export function setCheckoutResponses(): void {
  fakeApi.setResponse('POST /orders/quote', buildQuote());
  fakeApi.setResponse('POST /orders', buildDraft());
  fakeApi.setResponse('POST /payments/paypal', approval);
  setServerOrder(buildDraft());
}

/** Changes the price of the default cart line's item, in the menu and in the quote. */
export function setPretzelPrice(
  priceCents: number,
  quoteOverrides: Partial<Quote> = {},
): void {
  const item = { ...items.pretzel, priceCents };
  const itemsCents = buildCartLine().qty * priceCents;
  fakeApi.setResponse('GET /branches/:id/menu', {
    ...menu,
    categories: [{ ...menu.categories[0], items: [item] }],
  });
  fakeApi.setResponse(
    'POST /orders/quote',
    buildQuote({ itemsCents, ...quoteOverrides }),
  );
}

export function findPayButton(state: {
  disabled: boolean;
}): ReturnType<typeof screen.findByRole> {
  return screen.findByRole('button', { name: 'Order and pay', ...state });
}

export async function navigateToCart(): Promise<void> {
  await userEvent.press(await screen.findByText(branch.name));
  await pressButton(/^Cart, /);
}

export async function openCart({
  lines = [buildCartLine()],
  profile = buildProfile(),
  settings = {},
}: OpenCartOptions = {}): Promise<void> {
  await renderApp({
    profile,
    persistedState: { cart: { branch, lines }, settings },
  });
  await navigateToCart();
}

export async function openPaymentPage(): Promise<void> {
  await openCart();
  await pressButton('Order and pay');
  await screen.findByTestId('payment-web-view');
}

export async function emitWebViewEvent(
  eventName: 'navigate' | 'load' | 'error',
  url?: string,
): Promise<void> {
  await fireEventAsync(
    await screen.findByTestId('payment-web-view'),
    eventName,
    url,
  );
}
