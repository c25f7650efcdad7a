import {
  DefaultTheme,
  NavigationContainer,
  type InitialState,
} from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';

import { SheetHost } from '../components/SheetHost';
import { ToastHost } from '../components/ToastHost';
import { useTheme } from '../hooks/useTheme';

interface NavigationRootProps {
  initialState?: InitialState;
  children: ReactNode;
}

/** Hosts a navigator with its sheets and toasts, so that all unmount together. */
export function NavigationRoot({
  initialState,
  children,
}: NavigationRootProps) {
  const { colors, colorScheme } = useTheme();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: colorScheme === 'dark',
      colors: {
        ...DefaultTheme.colors,
        background: colors.background,
        card: colors.surface,
        border: colors.border,
        text: colors.text,
      },
    }),
    [colors, colorScheme],
  );

  return (
    <NavigationContainer
      theme={theme}
      initialState={initialState}
      documentTitle={{ enabled: false }}
    >
      <SheetHost>{children}</SheetHost>
      <ToastHost />
    </NavigationContainer>
  );
}
