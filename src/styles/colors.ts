export type ColorScheme = 'light' | 'dark';

const light = {
  background: '#F5F6F7',
  surface: '#FFFFFF',
  fill: '#EBEDF0',
  border: '#DFE2E6',
  text: '#0D0D0D',
  textSecondary: '#5D6B82',
  accent: '#F7C645',
  onAccent: '#0D0D0D',
  accentText: '#846000',
  accentBackground: '#FDF3D8',
  danger: '#BE1818',
  dangerBackground: '#FBE9E9',
  warning: '#9A4A00',
  warningBackground: '#FFEFD9',
  success: '#1B7545',
  passwordDigit: '#0061A7',
};

export type ColorToken = keyof typeof light;
type ThemeColors = Record<ColorToken, string>;

const dark: ThemeColors = {
  background: '#0D0D0D',
  surface: '#19191B',
  fill: '#24292E',
  border: '#2B2F35',
  text: '#FFFFFF',
  textSecondary: '#98A1B0',
  accent: '#F7C645',
  onAccent: '#0D0D0D',
  accentText: '#F7C645',
  accentBackground: '#3F2F03',
  danger: '#F28080',
  dangerBackground: '#370A0A',
  warning: '#FFB35C',
  warningBackground: '#3A2506',
  success: '#5BCB8E',
  passwordDigit: '#7DB6DF',
};

export const THEME_COLORS: Record<ColorScheme, ThemeColors> = { light, dark };
