import * as fc from 'fast-check';

/** Checks a property with a fixed seed, so that a failure repeats. */
export function assertProperty(property) {
  return fc.assert(property, { seed: 20270110, numRuns: 200 });
}
