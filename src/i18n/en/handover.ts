import type { handover as de } from '../de/handover';

export const handover: typeof de = {};
