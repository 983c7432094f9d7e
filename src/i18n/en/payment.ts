import type { payment as de } from '../de/payment';

export const payment: typeof de = {};
