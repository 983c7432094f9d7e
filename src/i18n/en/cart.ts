import type { cart as de } from '../de/cart';

export const cart: typeof de = {};
