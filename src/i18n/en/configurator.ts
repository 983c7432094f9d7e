import type { configurator as de } from '../de/configurator';

export const configurator: typeof de = {};
