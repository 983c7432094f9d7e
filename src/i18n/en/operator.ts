import type { operator as de } from '../de/operator';

export const operator: typeof de = {};
