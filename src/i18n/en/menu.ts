import type { menu as de } from '../de/menu';

export const menu: typeof de = {};
