import type { profile as de } from '../de/profile';

export const profile: typeof de = {};
