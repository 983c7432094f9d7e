export * from './apiError';
export * from './cacheTags';
export * from './generated';
export * from './generatedConstraints';
export * from './pagedEndpoints';
export * from './queryState';
export * from './uploadEndpoint';
