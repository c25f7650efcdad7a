import { vars } from 'nativewind';
import type { ReactNode } from 'react';
import { StatusBar, View } from 'react-native';

import { ColorSchemeContext } from '../hooks/useTheme';
import { THEME_COLORS, type ColorScheme } from '../styles/colors';

function toRgbChannels(hexColor: string): string {
  return [1, 3, 5]
    .map(offset => parseInt(hexColor.slice(offset, offset + 2), 16))
    .join(' ');
}

function createVariables(colorScheme: ColorScheme) {
  const entries = Object.entries(THEME_COLORS[colorScheme]).map(
    ([token, color]) => [`--color-${token}`, toRgbChannels(color)] as const,
  );
  return vars(Object.fromEntries(entries));
}

const VARIABLES = {
  light: createVariables('light'),
  dark: createVariables('dark'),
};

interface ThemeScopeProps {
  colorScheme: ColorScheme;
  children: ReactNode;
}

/** Fills its parent, and sets the colour tokens and status bar inside it. */
export function ThemeScope({ colorScheme, children }: ThemeScopeProps) {
  return (
    <ColorSchemeContext value={colorScheme}>
      <StatusBar
        barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      <View style={VARIABLES[colorScheme]} className="flex-1">
        <View className="flex-1 bg-background">{children}</View>
      </View>
    </ColorSchemeContext>
  );
}
