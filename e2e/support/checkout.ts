import type { Locator, Page } from '@playwright/test';
import type {
  Menu,
  Order,
  OrderList,
  QuoteRequest,
} from '../../src/api/generated';
import { test as base } from './fixtures';
import type { TestApi } from './TestApi';
import { getButton, getText } from './userActions';

interface LineSpec {
  name: string;
  qty?: number;
  componentNames?: string[];
  note?: string;
}

interface CartSpec {
  branchName?: string;
  lines?: LineSpec[];
}

export type OrderSpec = CartSpec & Partial<Omit<QuoteRequest, 'lines'>>;

interface OpenCartOptions extends CartSpec {
  /** Without a token the customer is a guest. */
  token?: string;
  allergenFilter?: string[];
}

/** Items worth 750 cents at Backstube Morgenrot. */
const breakfastLines: LineSpec[] = [
  {
    name: 'Dein Snack',
    componentNames: [
      'Körnerbrötchen',
      'Butter',
      'Kochschinken',
      'Gouda',
      'Salat',
    ],
  },
  { name: 'Kaiserbrötchen', qty: 4 },
  { name: 'Laugenstange' },
];

async function buildCart(
  api: TestApi,
  { branchName, lines = breakfastLines }: CartSpec,
) {
  const branch = await api.findBranch(branchName);
  const menu = await api.send<Menu>(`GET /branches/${branch.id}/menu`);
  const menuComponents = menu.componentGroups.flatMap(
    group => group.components,
  );
  const cartLines = lines.map(
    async ({ name, qty = 1, componentNames = [], note = '' }) => ({
      key: name,
      item: await api.findItem(branch.id, name),
      components: menuComponents.filter(component =>
        componentNames.includes(component.name),
      ),
      qty,
      note,
    }),
  );
  return {
    branch: { id: branch.id, name: branch.name },
    lines: await Promise.all(cartLines),
  };
}

/** Pays for a cart through the API. */
export async function placeOrder(
  api: TestApi,
  token: string,
  { branchName, lines, ...request }: OrderSpec = {},
): Promise<Order> {
  const cart = await buildCart(api, { branchName, lines });
  return api.createPaidOrder(token, {
    branchId: cart.branch.id,
    mode: 'pickup',
    lines: cart.lines.map(({ item, components, qty, note }) => ({
      itemId: item.id,
      componentIds: components.map(({ id }) => id),
      qty,
      note,
    })),
    ...request,
  });
}

/** Sends staff actions, such as `accept`, for `order` in sequence. */
export async function advanceOrder(
  api: TestApi,
  order: Order,
  actions: string[],
  body?: object,
): Promise<void> {
  const token = await api.createSession({
    role: 'staff',
    branchId: order.branchId,
  });
  for (const action of actions) {
    await api.send(`POST /orders/${order.id}/${action}`, { token, body });
  }
}

/** Edits an item of Backstube Morgenrot as its staff. */
export async function updateItem(
  api: TestApi,
  name: string,
  body: object,
): Promise<void> {
  const { id: branchId } = await api.findBranch();
  const item = await api.findItem(branchId, name);
  const token = await api.createSession({ role: 'staff', branchId });
  await api.send(`PATCH /items/${item.id}`, { token, body });
}

export function createAddress(
  api: TestApi,
  token: string,
  street = 'Uferweg 18',
  postcode = '40213',
): Promise<{ id: string }> {
  return api.send('POST /addresses', {
    token,
    body: { street, postcode, city: 'Düsseldorf', phone: '0211 123456' },
  });
}

export async function listOrderStatuses(
  api: TestApi,
  token: string,
): Promise<string[]> {
  const orders = await api.send<OrderList>('GET /orders', { token });
  return orders.data.map(order => order.status);
}

/** Returns what the fake PayPal's ledger holds for the customer's newest order. */
export async function getPayPalTotals(
  api: TestApi,
  token: string,
): Promise<object> {
  const orders = await api.send<OrderList>('GET /orders', { token });
  return api.send(`GET /dev/paypal/totals?orderId=${orders.data[0]?.id}`);
}

export function getApprovalButton(
  page: Page,
  outcome: 'approved' | 'cancelled' | 'failed',
): Locator {
  return page.frameLocator('iframe').locator(`button[value=${outcome}]`);
}

/** Opens the cart from a menu and approves its payment. */
export async function payForCart(page: Page): Promise<void> {
  await getButton(page, /^Cart, /).click();
  await getButton(page, /^Order and pay/).click();
  await getApprovalButton(page, 'approved').click();
}

export const test = base.extend<{
  /** A new customer's session token. */
  token: string;
  /** Starts the app with a stored cart, and opens Cart by way of the branch's menu. */
  openCart: (options?: OpenCartOptions) => Promise<Page>;
}>({
  token: async ({ api }, use) => use(await api.createSession()),

  openCart: ({ api, openApp, t }, use) =>
    use(async ({ token, allergenFilter = [], ...cartSpec } = {}) => {
      const cart = await buildCart(api, cartSpec);
      const { id: townId } = await api.findTown();
      const page = await openApp({
        token,
        persistedState: {
          cart,
          settings: { hasSkippedSignIn: true, townId, allergenFilter },
        },
      });
      await getText(page, cart.branch.name).click();
      await getButton(page, new RegExp(`^${t('cart.title')}, `)).click();
      return page;
    }),
});
