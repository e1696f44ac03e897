import fc from 'fast-check';

/** Uniform in steps of 0.0001 degrees; fc.double would concentrate near zero. */
export const anyPosition = fc.record({
  lat: fc.integer({ min: -900_000, max: 900_000 }).map((value) => value / 10_000),
  lng: fc.integer({ min: -1_800_000, max: 1_800_000 }).map((value) => value / 10_000),
});
