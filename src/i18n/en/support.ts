import type { support as de } from '../de/support';

export const support: typeof de = {};
