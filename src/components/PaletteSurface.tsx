import clsx from 'clsx';
import { View, type ViewProps } from 'react-native';

import { useServices } from '../hooks/useServices';
import { ColorSchemeContext } from '../hooks/useTheme';
import { getPalette } from '../styles/palettes';

interface PaletteSurfaceProps extends ViewProps {
  palette: number;
}

/** A palette's gradient. Text and icons inside it default to a legible colour. */
export function PaletteSurface({
  palette,
  className,
  children,
  ...props
}: PaletteSurfaceProps) {
  const { Gradient } = useServices().views;
  const { colors, colorScheme } = getPalette(palette);
  return (
    <View {...props} className={clsx('overflow-hidden', className)}>
      <Gradient colors={colors} />
      <ColorSchemeContext value={colorScheme}>{children}</ColorSchemeContext>
    </View>
  );
}
