export * from './friend-list';
export * from './history-summary';
export * from './packed-history';
