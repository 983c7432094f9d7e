import type { Locator, Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import type {
  Branch,
  Order,
  Redemption,
  RewardList,
  StaffOrder,
  StaffOrderList,
} from '../../src/api/generated';
import {
  advanceOrder,
  createAddress,
  placeOrder,
  type OrderSpec,
} from './checkout';
import { test as base } from './fixtures';
import type { TestApi } from './TestApi';
import { getButton, openTab } from './userActions';

/** A demo branch with one staff member and one customer. */
class Counter {
  constructor(
    private readonly api: TestApi,
    readonly branch: Branch,
    readonly staffToken: string,
    readonly customerToken: string,
  ) {}

  /** Pays for five croissants, which cost 7.50 €, unless `spec` has other lines. */
  createOrder(
    spec: OrderSpec = {},
    token = this.customerToken,
  ): Promise<Order> {
    return placeOrder(this.api, token, {
      lines: [{ name: 'Buttercroissant', qty: 5 }],
      ...spec,
    });
  }

  async createDelivery(dueAt: string): Promise<Order> {
    const address = await createAddress(this.api, this.customerToken);
    return this.createOrder({ mode: 'delivery', dueAt, addressId: address.id });
  }

  async createVoucher(): Promise<Redemption> {
    const token = await this.api.createSession({
      role: 'customer',
      pointBalance: 1000,
    });
    const rewards = await this.api.send<RewardList>('GET /rewards');
    return this.api.send('POST /redemptions', {
      token,
      body: { id: randomUUID(), rewardId: rewards.data[0]?.id },
    });
  }

  applyActions(order: Order, ...actions: string[]): Promise<void> {
    return advanceOrder(this.api, order, actions);
  }

  getOrder({ id }: Order): Promise<Order> {
    return this.api.send(`GET /orders/${id}`, { token: this.customerToken });
  }

  /** Returns the earliest order of the queue that has `status`. */
  async findQueueOrder(status: StaffOrder['status']): Promise<StaffOrder> {
    const queue = await this.sendAsStaff<StaffOrderList>(
      `GET /branches/${this.branch.id}/queue`,
    );
    const order = queue.data.find(candidate => candidate.status === status);
    if (!order) {
      throw new Error(`The queue has no order with status ${status}`);
    }
    return order;
  }

  sendAsStaff<Result>(route: string, body?: unknown): Promise<Result> {
    return this.api.send(route, { token: this.staffToken, body });
  }
}

export const test = base.extend<{ counter: Counter }>({
  counter: async ({ api }, use) => {
    const branch = await api.findBranch();
    const staffToken = await api.createSession({
      role: 'staff',
      branchId: branch.id,
    });
    const customerToken = await api.createSession({
      role: 'customer',
      displayName: 'Clara Vogel',
    });
    await use(new Counter(api, branch, staffToken, customerToken));
  },
});

export function getOrderCard(
  page: Page,
  { orderNumber }: { orderNumber?: number },
): Locator {
  return page.getByRole('group', {
    name: new RegExp(`^N[or]\\.\\s${orderNumber}$`),
  });
}

/** Types into the six squares, which are the only text field of Handover. */
export async function typeCode(page: Page, code = ''): Promise<void> {
  await page.getByRole('textbox').pressSequentially(code);
}

/** Opens the detail of the customer's only order. */
export async function openCustomerOrder(page: Page): Promise<void> {
  await openTab(page, 'Orders');
  await getButton(page, /^Pickup code/).click();
}
