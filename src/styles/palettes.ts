import { THEME_COLORS, type ColorScheme } from './colors';

export interface Palette {
  name: (typeof DEFINITIONS)[number][0];
  colors: readonly [string, string];
  /** The scheme whose `text` token is legible on `colors`. */
  colorScheme: ColorScheme;
  textColor: string;
}

// Records store an index into this list, so its order is part of the format.
const DEFINITIONS = [
  ['amber', '#FBD468', '#F0B021', 'light'],
  ['graphite', '#3A3F47', '#15171B', 'dark'],
  ['cobalt', '#3A63D8', '#1D368F', 'dark'],
  ['emerald', '#12805A', '#0A4D3A', 'dark'],
  ['crimson', '#CE3A4C', '#8A1830', 'dark'],
  ['violet', '#7A4FDB', '#452796', 'dark'],
  ['teal', '#0F7C8C', '#094A5C', 'dark'],
  ['coral', '#FFAE8A', '#F57F5B', 'light'],
  ['mint', '#B4F0CE', '#6FD6A3', 'light'],
  ['silver', '#F3F4F6', '#C9CED6', 'light'],
] as const;

export const PALETTES: readonly Palette[] = DEFINITIONS.map(
  ([name, from, to, colorScheme]) => ({
    name,
    colors: [from, to],
    colorScheme,
    textColor: THEME_COLORS[colorScheme].text,
  }),
);

export function getPalette(paletteIndex: number): Palette {
  const palette = PALETTES[paletteIndex];
  if (!palette) {
    throw new RangeError(`paletteIndex ${paletteIndex} is out of range`);
  }
  return palette;
}

export function getPaletteIndex(name: Palette['name']): number {
  return PALETTES.findIndex(palette => palette.name === name);
}
