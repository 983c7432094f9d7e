import type { branchControls as de } from '../de/branchControls';

export const branchControls: typeof de = {};
