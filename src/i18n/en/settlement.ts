import type { settlement as de } from '../de/settlement';

export const settlement: typeof de = {};
