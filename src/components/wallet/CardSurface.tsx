import { useId, type ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useEncryptedImage } from '../../hooks/useEncryptedImage';
import { ColorSchemeContext } from '../../hooks/useTheme';
import { getPalette } from '../../styles/palettes';
import { CARD_ASPECT_RATIO, CardLineArt } from '../CardLineArt';
import { PaletteSurface } from '../PaletteSurface';

// Pairs of offset and opacity. At 0.55, white text reaches 4.5:1 on any photo.
const SCRIM_STOPS = [
  [0, 0.65],
  [0.18, 0.55],
  [0.42, 0.2],
  [0.66, 0.55],
  [1, 0.65],
] as const;

function CardArt({ uri }: { uri: string }) {
  const gradientId = useId();
  return (
    <View
      aria-hidden
      accessibilityIgnoresInvertColors
      style={StyleSheet.absoluteFill}
    >
      <Image
        source={{ uri }}
        resizeMode="cover"
        style={StyleSheet.absoluteFill}
      />
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            {SCRIM_STOPS.map(([offset, opacity]) => (
              <Stop
                key={offset}
                offset={offset}
                stopColor="black"
                stopOpacity={opacity}
              />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

export function getCardHeight(width: number): number {
  return Math.round(width / CARD_ASPECT_RATIO);
}

interface CardSurfaceProps {
  palette: number;
  artFileId: string | null;
  width: number;
  children: ReactNode;
}

/** A card's background: its photo, or its palette until the photo is decrypted. */
export function CardSurface({
  palette,
  artFileId,
  width,
  children,
}: CardSurfaceProps) {
  const art = useEncryptedImage(artFileId);
  const hasArt = art.status === 'ready';
  return (
    <PaletteSurface
      palette={palette}
      className="rounded-group"
      style={{ width, height: getCardHeight(width) }}
    >
      {hasArt ? <CardArt uri={art.uri} /> : <CardLineArt />}
      <View className="absolute inset-0 rounded-group border border-white/10" />
      <ColorSchemeContext
        value={hasArt ? 'dark' : getPalette(palette).colorScheme}
      >
        {children}
      </ColorSchemeContext>
    </PaletteSurface>
  );
}
