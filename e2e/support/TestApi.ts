import { randomUUID } from 'node:crypto';
import axios from 'axios';
import type {
  Branch,
  BranchList,
  Item,
  Menu,
  Order,
  PaymentApproval,
  Quote,
  QuoteRequest,
  Role,
  Town,
  TownList,
} from '../../src/api/generated';

interface SessionRequest {
  role: Role;
  branchId?: string;
  pointBalance?: number;
  displayName?: string;
  email?: string;
}

function findByName<Entry extends { name: string }>(
  entries: Entry[],
  name: string,
): Entry {
  const entry = entries.find(candidate => candidate.name === name);
  if (!entry) {
    throw new Error(`No entry is named "${name}"`);
  }
  return entry;
}

/** Sets up and inspects a test's server through its API and control routes. */
export class TestApi {
  constructor(readonly url: string) {}

  /** Sends a request such as `GET /towns`, and throws unless it succeeds. */
  async send<Result>(
    route: string,
    { token, body }: { token?: string; body?: unknown } = {},
  ): Promise<Result> {
    const [method, url] = route.split(' ');
    const response = await axios.request<Result>({
      baseURL: this.url,
      method,
      url,
      data: body,
      proxy: false,
      maxRedirects: 0,
      validateStatus: null,
      headers: token ? { Authorization: `Bearer ${token}` } : {},
    });
    if (response.status >= 400) {
      throw new Error(
        `${route} answered ${response.status}: ${JSON.stringify(response.data)}`,
      );
    }
    return response.data;
  }

  async findTown(name = 'Düsseldorf'): Promise<Town> {
    return findByName((await this.send<TownList>('GET /towns')).data, name);
  }

  async findBranch(name = 'Backstube Morgenrot'): Promise<Branch> {
    const town = await this.findTown();
    return findByName(
      (await this.send<BranchList>(`GET /branches?townId=${town.id}`)).data,
      name,
    );
  }

  async findItem(branchId: string, name: string): Promise<Item> {
    const menu = await this.send<Menu>(`GET /branches/${branchId}/menu`);
    return findByName(
      menu.categories.flatMap(category => category.items),
      name,
    );
  }

  /** Returns the token of a new profile whose town is Düsseldorf. */
  async createSession(
    body: SessionRequest = { role: 'customer' },
  ): Promise<string> {
    const { token } = await this.send<{ token: string }>('POST /dev/sessions', {
      body,
    });
    await this.send('PATCH /profile', {
      token,
      body: { townId: (await this.findTown()).id },
    });
    return token;
  }

  async createPaidOrder(token: string, cart: QuoteRequest): Promise<Order> {
    const orderId = randomUUID();
    const quote = await this.send<Quote>('POST /orders/quote', {
      token,
      body: cart,
    });
    await this.send('POST /orders', {
      token,
      body: { ...cart, id: orderId, expectedTotalCents: quote.totalCents },
    });
    const payment = await this.send<PaymentApproval>('POST /payments/paypal', {
      token,
      body: { orderId, paymentMethod: 'paypal' },
    });
    await this.send(`POST ${payment.approvalUrl}`, {
      body: new URLSearchParams({ outcome: 'approved' }),
    });
    return this.send<Order>(`POST /payments/${payment.id}/capture`, { token });
  }
}
