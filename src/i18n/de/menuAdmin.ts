export const menuAdmin = {};
