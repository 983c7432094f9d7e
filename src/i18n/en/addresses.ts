import type { addresses as de } from '../de/addresses';

export const addresses: typeof de = {};
