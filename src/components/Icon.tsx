import glyphMap from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import { Text } from 'react-native';

import { useTheme } from '../hooks/useTheme';
import type { ColorToken } from '../styles/colors';

export type IconName = keyof typeof glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** Decorative: the control around it carries the accessibility label. */
export function Icon({ name, size = 22, color = 'text' }: IconProps) {
  const { colors } = useTheme();
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      selectable={false}
      style={{
        fontFamily: 'MaterialDesignIcons',
        fontSize: size,
        lineHeight: size,
        color: colors[color],
      }}
    >
      {String.fromCodePoint(glyphMap[name])}
    </Text>
  );
}
