import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../hooks/useTheme';

export const CARD_ASPECT_RATIO = 1.586;

// Nested outlines of the app mark's fastener, entering from the right edge.
const OUTLINES = [52, 82, 112, 142]
  .map(
    radius =>
      `M358 ${113 - radius}H296a${radius} ${radius} 0 0 0 0 ${2 * radius}H358`,
  )
  .join('');

/** The thin lines on a card face. Place it inside a PaletteSurface. */
export function CardLineArt() {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }]}
    >
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 358 226"
        preserveAspectRatio="xMaxYMid slice"
      >
        <Path
          d={OUTLINES}
          fill="none"
          stroke={colors.text}
          strokeOpacity={0.12}
        />
      </Svg>
    </View>
  );
}
