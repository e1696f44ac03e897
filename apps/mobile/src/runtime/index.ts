export * from './hooks';
export * from './linked-athlete';
export type { Runtime } from './runtime';
export type { Settings } from './settings-store';
export * from './stored-value';
export * from './use-account-value';
export * from './use-now';
export * from './use-permission';
