import { createContext, useContext } from 'react';

import { THEME_COLORS, type ColorScheme } from '../styles/colors';

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useTheme() {
  const colorScheme = useContext(ColorSchemeContext);
  return { colorScheme, colors: THEME_COLORS[colorScheme] };
}
