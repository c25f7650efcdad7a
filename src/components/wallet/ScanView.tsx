import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { formatBarcodeText } from '../../core/barcode/barcodeContent';
import { needsRotation } from '../../core/barcode/barcodeLayout';
import type { BarcodeModules } from '../../core/barcode/encodeBarcode';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { useMaxBrightness } from '../../hooks/useMaxBrightness';
import { t } from '../../i18n';
import type { BarcodeFormat } from '../../models/barcodeFormat';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { ScreenHeader } from '../ScreenHeader';
import { Text } from '../Text';
import { ThemeScope } from '../ThemeScope';
import { Tile } from '../Tile';
import { BarcodeSymbol } from './BarcodeSymbol';

/** The height of everything but the symbol, with and without the name's tile. */
const RESERVED_HEIGHTS = { regular: 330, minimal: 200 };
const MAX_TEXT_SCALE = 1.3;
const MAX_LARGE_TEXT_LENGTH = 16;

interface ScanViewProps {
  name: string;
  palette: number;
  format: BarcodeFormat;
  /** The encoded content. */
  text: string;
  /** Undefined while the content is being encoded. */
  modules: BarcodeModules | undefined;
  /** False restores the brightness, for when another screen covers this one. */
  isFocused?: boolean;
  onClose(): void;
}

/** A barcode for the checkout. It needs no open vault, so a widget can show it. */
export function ScanView({
  name,
  palette,
  format,
  text,
  modules,
  isFocused = true,
  onClose,
}: ScanViewProps) {
  useMaxBrightness(isFocused);
  useKeepAwake();
  const { width, height, scale } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const isCompact = useIsCompact();
  const [chosenRotation, setChosenRotation] = useState<boolean | null>(null);

  const getBounds = (reservedHeight: number) => ({
    width,
    height: height - top - bottom - reservedHeight,
  });
  const isRotated =
    chosenRotation ??
    (!!modules &&
      needsRotation(modules, getBounds(RESERVED_HEIGHTS.minimal), scale));
  const isMinimal = isRotated || isCompact;
  const printedText = formatBarcodeText(format, text);

  return (
    <ThemeScope colorScheme="light">
      <View
        className="flex-1 bg-surface"
        style={{ paddingTop: top, paddingBottom: bottom }}
      >
        <ScreenHeader
          title={isMinimal ? name : undefined}
          leaveAction="close"
          onLeave={onClose}
        >
          <IconButton
            icon="screen-rotation"
            variant={isRotated ? 'highlighted' : 'plain'}
            label={t('barcode.rotate')}
            onPress={() => setChosenRotation(!isRotated)}
          />
        </ScreenHeader>
        <View className="flex-1 items-center justify-center gap-4">
          {!isMinimal && (
            <View className="max-w-full items-center gap-3 px-6 pb-4">
              <Tile palette={palette} icon="tag-outline" />
              <Text
                role="heading"
                variant="heading"
                numberOfLines={2}
                maxFontSizeMultiplier={MAX_TEXT_SCALE}
                className="text-center"
              >
                {name}
              </Text>
            </View>
          )}
          {modules && (
            <BarcodeSymbol
              {...{ format, modules, isRotated }}
              bounds={getBounds(
                RESERVED_HEIGHTS[isMinimal ? 'minimal' : 'regular'],
              )}
            />
          )}
          <Text
            variant={
              printedText.length > MAX_LARGE_TEXT_LENGTH ? 'mono' : 'monoTitle'
            }
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_TEXT_SCALE}
            className="max-w-full px-4 text-center"
          >
            {printedText}
          </Text>
        </View>
        <View className="flex-row items-center justify-center gap-2 p-4">
          <Icon name="white-balance-sunny" size={18} color="textSecondary" />
          <Text
            variant={isCompact ? 'caption' : 'secondary'}
            color="textSecondary"
            maxFontSizeMultiplier={MAX_TEXT_SCALE}
            className="shrink"
          >
            {t('barcode.brightness')}
          </Text>
        </View>
      </View>
    </ThemeScope>
  );
}
