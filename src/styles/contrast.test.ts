import { THEME_COLORS } from './colors';
import { PALETTES } from './palettes';

const MINIMUM_CONTRAST = 4.5;

function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map(offset => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...colors) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(THEME_COLORS))('the %s theme', (_, colors) => {
  test.each([
    'text',
    'textSecondary',
    'accentText',
    'danger',
    'warning',
    'success',
    'passwordDigit',
  ])('%s is legible on every surface', token => {
    for (const surface of [colors.background, colors.surface, colors.fill]) {
      expect(getContrast(colors[token], surface)).toBeGreaterThanOrEqual(
        MINIMUM_CONTRAST,
      );
    }
  });
});

test.each(PALETTES)('text is legible on the $name palette', palette => {
  for (const color of palette.colors) {
    expect(getContrast(palette.textColor, color)).toBeGreaterThanOrEqual(
      MINIMUM_CONTRAST,
    );
  }
});
