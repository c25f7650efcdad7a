import type { CryptoProvider } from '../../device/crypto';

export type RandomSource = Pick<CryptoProvider, 'getRandomBytes'>;

const SAMPLE_BYTE_COUNT = 4;
const SAMPLE_RANGE = 256 ** SAMPLE_BYTE_COUNT;

/** Returns a uniformly distributed integer from 0 to `count` - 1. */
export function getRandomIndex(source: RandomSource, count: number): number {
  if (!Number.isInteger(count) || count < 1 || count > SAMPLE_RANGE) {
    throw new RangeError(`count ${count} is not an integer from 1 to 2^32`);
  }
  // Samples at or above the last multiple of `count` would favour low indexes.
  const limit = SAMPLE_RANGE - (SAMPLE_RANGE % count);
  let sample: number;
  do {
    sample = source
      .getRandomBytes(SAMPLE_BYTE_COUNT)
      .reduce((value, byte) => value * 256 + byte, 0);
  } while (sample >= limit);
  return sample % count;
}
