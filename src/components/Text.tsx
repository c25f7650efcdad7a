import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';

import { useTheme } from '../hooks/useTheme';
import type { ColorToken } from '../styles/colors';
import { TEXT_STYLES, type TextVariant } from '../styles/typography';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorToken;
}

export function Text({
  variant = 'body',
  color = 'text',
  style,
  ...props
}: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...props}
      style={[TEXT_STYLES[variant], { color: colors[color] }, style]}
    />
  );
}
