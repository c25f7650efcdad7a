import { useMemo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { getFormatName } from '../../core/barcode/barcodeContent';
import {
  createBarcodePath,
  fitBarcode,
  getColumnCount,
  rotateSize,
  type Size,
} from '../../core/barcode/barcodeLayout';
import type { BarcodeModules } from '../../core/barcode/encodeBarcode';
import { t } from '../../i18n';
import type { BarcodeFormat } from '../../models/barcodeFormat';

interface BarcodeSymbolProps {
  format: BarcodeFormat;
  modules: BarcodeModules;
  bounds: Size;
  isRotated?: boolean;
}

/** Black on white in both themes, as large as whole device pixels allow. */
export function BarcodeSymbol({
  format,
  modules,
  bounds,
  isRotated = false,
}: BarcodeSymbolProps) {
  const pixelRatio = useWindowDimensions().scale;
  const path = useMemo(() => createBarcodePath(modules), [modules]);
  const orient = (size: Size) => (isRotated ? rotateSize(size) : size);
  const size = orient(fitBarcode(modules, orient(bounds), pixelRatio));
  const grid = orient({
    width: getColumnCount(modules),
    height: modules.length,
  });

  return (
    <View
      accessible
      role="img"
      aria-label={t('barcode.label', { format: getFormatName(format) })}
      accessibilityIgnoresInvertColors
      className="bg-white"
    >
      <Svg
        {...size}
        viewBox={`0 0 ${grid.width} ${grid.height}`}
        preserveAspectRatio="none"
      >
        <Path
          d={path}
          fill="black"
          transform={
            isRotated ? `translate(${grid.width} 0) rotate(90)` : undefined
          }
        />
      </Svg>
    </View>
  );
}
