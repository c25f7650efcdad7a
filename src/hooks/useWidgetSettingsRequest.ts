import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { createRequiredContext } from './createRequiredContext';
import { useLifecycleState } from './useLifecycleState';
import { useVaultSession } from './useVaultSession';

/** Whether a widget without a card was tapped, and awaits an open vault. */
export const [WidgetSettingsRequestContext, useWidgetSettingsRequest] =
  createRequiredContext<[boolean, (isRequested: boolean) => void]>(
    'WidgetSettingsRequestContext',
  );

export function useOpenRequestedWidgetSettings(): void {
  const [isRequested, setIsRequested] = useWidgetSettingsRequest();
  const navigation = useNavigation();
  const { signal } = useVaultSession();
  // A tap arrives before the return to the foreground, which may still lock.
  const isActive = useLifecycleState() === 'active';

  useEffect(() => {
    if (isRequested && isActive && !signal.aborted) {
      setIsRequested(false);
      navigation.navigate('Widgets');
    }
  }, [isRequested, setIsRequested, isActive, signal, navigation]);
}
