import { useCallback } from 'react';

import { t } from '../i18n';
import { useServices } from './useServices';
import { useToast } from './useToast';

const CLIPBOARD_EXPIRY_SECONDS = 60;

/** Returns the function that copies a value and confirms it with a toast. */
export function useCopy(): (text: string) => void {
  const { clipboard } = useServices();
  const { showToast, showError } = useToast();

  return useCallback(
    text => {
      clipboard
        .copySensitiveText(text, CLIPBOARD_EXPIRY_SECONDS)
        .then(
          () =>
            showToast(t('field.copied', { seconds: CLIPBOARD_EXPIRY_SECONDS })),
          showError,
        );
    },
    [clipboard, showToast, showError],
  );
}
