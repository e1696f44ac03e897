export * from './alternatives';
export * from './groups';
export * from './window';
