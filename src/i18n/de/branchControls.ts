export const branchControls = {};
