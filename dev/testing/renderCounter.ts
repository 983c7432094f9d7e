import { screen, userEvent, within } from '@testing-library/react-native';
import type { Profile, StaffOrder } from '../../src/api';
import { buildProfile } from '../fakeApi/fixtures/account';
import { branch } from '../fakeApi/fixtures/catalog';
import type { Route } from '../fakeApi/server';
import { fakeApi, renderApp } from './renderApp';

export function buildStaffProfile(overrides: Partial<Profile> = {}): Profile {
  return buildProfile({ role: 'staff', branchId: branch.id, ...overrides });
}

export function setQueue(orders: StaffOrder[]): void {
  fakeApi.setResponse('GET /branches/:id/queue', { data: orders });
}

/** Makes `route` answer with `order`, and the queue hold `queue` from that request on. */
export function setOrderResponse(
  route: Route,
  order: StaffOrder,
  queue: StaffOrder[] = [order],
): void {
  fakeApi.setResponse(route, () => {
    setQueue(queue);
    return order;
  });
}

/** Starts the app as a staff member, and waits until Queue has loaded `orders`. */
export async function renderCounter(
  orders: StaffOrder[] = [],
  profile: Profile = buildStaffProfile(),
): Promise<void> {
  setQueue(orders);
  await renderApp({ profile });
  await screen.findByLabelText(/^Today · /);
}

export function getOrderCard(orderNumber: number): ReturnType<typeof within> {
  return within(screen.getByLabelText(`No. ${orderNumber}`));
}

export async function pressCardButton(
  orderNumber: number,
  name: string,
): Promise<void> {
  await userEvent.press(
    getOrderCard(orderNumber).getByRole('button', { name }),
  );
}
