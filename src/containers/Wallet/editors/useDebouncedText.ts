import { useEffect, useState } from 'react';

export const DEBOUNCE_DELAY_MS = 800;

/** Returns `text` once typing has paused, or at once unless `isEnabled`. */
export function useDebouncedText(text: string, isEnabled: boolean): string {
  const [debouncedText, setDebouncedText] = useState(text);
  if (!isEnabled && debouncedText !== text) {
    setDebouncedText(text);
  }

  useEffect(() => {
    if (debouncedText === text) {
      return;
    }
    const timer = setTimeout(() => setDebouncedText(text), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [debouncedText, text]);

  return debouncedText;
}
