export * from './colors';
export * from './illustrations';
export * from './layout';
export * from './typography';
