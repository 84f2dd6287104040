import fc from 'fast-check';

const SEED = Number(process.env.TEST_SEED ?? 20270108);

/** Runs a fast-check property with a fixed seed. Set TEST_SEED to try another. */
export const assertProperty = (property, runCount = 200) =>
  fc.assert(property, { seed: SEED, numRuns: runCount });

/** Returns `count` values of `arbitrary` for that seed. Each `seedOffset` gives other values. */
export const sampleValues = (arbitrary, count, seedOffset) =>
  fc.sample(arbitrary, { seed: SEED + seedOffset, numRuns: count });
