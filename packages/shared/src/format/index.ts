export * from './calendar-date';
export * from './distance';
export * from './duration';
export * from './text';
