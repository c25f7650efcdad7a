import { act, renderHook } from '@testing-library/react-native';

import { DEBOUNCE_DELAY_MS, useDebouncedText } from './useDebouncedText';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function typeTexts(texts, { isEnabled }) {
  const { result, rerender } = await renderHook(
    text => useDebouncedText(text, isEnabled),
    { initialProps: '' },
  );
  for (const text of texts) {
    await rerender(text);
    await act(async () => jest.advanceTimersByTime(DEBOUNCE_DELAY_MS - 1));
  }
  return result;
}

test('keeps the first text while typing goes on', async () => {
  const result = await typeTexts(['a', 'ab'], { isEnabled: true });
  expect(result.current).toBe('');
});

test('returns the last text after a pause', async () => {
  const result = await typeTexts(['a', 'ab'], { isEnabled: true });
  await act(async () => jest.advanceTimersByTime(1));
  expect(result.current).toBe('ab');
});

test('returns the text at once when it is not enabled', async () => {
  const result = await typeTexts(['a'], { isEnabled: false });
  expect(result.current).toBe('a');
});
