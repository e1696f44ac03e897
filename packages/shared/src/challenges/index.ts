export * from './alphabet';
export * from './bingo';
export * from './cells';
export * from './event-letter';
export * from './letter-events';
