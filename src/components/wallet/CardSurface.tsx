import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { useEncryptedImage } from '../../hooks/useEncryptedImage';
import { ColorSchemeContext } from '../../hooks/useTheme';
import { getPalette } from '../../styles/palettes';
import { CARD_ASPECT_RATIO, CardLineArt } from '../CardLineArt';
import { PaletteSurface } from '../PaletteSurface';
import { HasCardArtContext } from './CardScrim';

function CardArt({ uri }: { uri: string }) {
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
        <HasCardArtContext value={hasArt}>{children}</HasCardArtContext>
      </ColorSchemeContext>
    </PaletteSurface>
  );
}
