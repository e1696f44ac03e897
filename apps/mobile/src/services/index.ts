export type * from './location';
export type * from './map-view';
export type * from './scanner';
export type * from './services';
export type * from './storage';
export type * from './system';
