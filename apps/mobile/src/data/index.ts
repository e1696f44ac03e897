export * from './error-messages';
export * from './queries';
export * from './use-update-profile';
