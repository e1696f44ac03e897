export * from './camera';
export * from './cluster-index';
export * from './distance';
export * from './event-status';
export * from './markers';
export * from './projection';
