import { formatFileSize } from './fileText';

test.each([
  [1, '1 KB'],
  [240 * 1024, '240 KB'],
  [1024 * 1024 - 1, '1 MB'],
  [1_258_291, '1.2 MB'],
  [100 * 1024 * 1024, '100 MB'],
])('formats %d bytes as %s', (byteCount, expected) => {
  expect(formatFileSize(byteCount)).toBe(expected);
});
