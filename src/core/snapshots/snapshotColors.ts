import { getPalette, PALETTES } from '../../styles/palettes';

export interface SnapshotColors {
  start: string;
  end: string;
  text: string;
}

export function getSnapshotColors(paletteIndex: number): SnapshotColors {
  const { colors, textColor } = getPalette(paletteIndex);
  return { start: colors[0], end: colors[1], text: textColor };
}

/** Reverses `getSnapshotColors`. Colours of an older release give index 0. */
export function findPaletteIndex({ start }: SnapshotColors): number {
  const index = PALETTES.findIndex(({ colors }) => colors[0] === start);
  return Math.max(index, 0);
}
