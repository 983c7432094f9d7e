import type { menuAdmin as de } from '../de/menuAdmin';

export const menuAdmin: typeof de = {};
