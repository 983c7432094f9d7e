import type { queue as de } from '../de/queue';

export const queue: typeof de = {};
