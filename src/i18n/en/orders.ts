import type { orders as de } from '../de/orders';

export const orders: typeof de = {};
