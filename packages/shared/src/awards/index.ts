export * from './awards';
export * from './celebrations';
