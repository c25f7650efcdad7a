const colorTokens = [
  'background',
  'surface',
  'fill',
  'border',
  'text',
  'textSecondary',
  'accent',
  'onAccent',
  'accentText',
  'accentBackground',
  'danger',
  'dangerBackground',
  'warning',
  'warningBackground',
  'success',
  'passwordDigit',
];

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./src/**/*.{ts,tsx}', './dev/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    extend: {
      // ThemeProvider sets each variable from src/styles/colors.ts.
      colors: Object.fromEntries(
        colorTokens.map(token => [
          token,
          `rgb(var(--color-${token}) / <alpha-value>)`,
        ]),
      ),
      spacing: { touch: '44px', control: '52px' },
      borderRadius: { tile: '12px', group: '16px', sheet: '24px' },
    },
  },
};
