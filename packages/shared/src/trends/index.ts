export * from './comparison';
export * from './date-axis';
export * from './range';
export * from './records';
export * from './series';
export * from './statistics';
export * from './trend';
export * from './value-axis';
