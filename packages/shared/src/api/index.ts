export * from './api-error';
export * from './client';
export type * from './generated/types.gen';
export * from './generated/zod.gen';
export * from './queries';
