import type { bonus as de } from '../de/bonus';

export const bonus: typeof de = {};
