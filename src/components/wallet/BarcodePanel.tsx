import { View } from 'react-native';

import { formatBarcodeText } from '../../core/barcode/barcodeContent';
import type { Size } from '../../core/barcode/barcodeLayout';
import { BARCODE_SPECS } from '../../core/barcode/barcodeSpecs';
import { useBarcode } from '../../hooks/useBarcode';
import { ColorSchemeContext, useTheme } from '../../hooks/useTheme';
import { t } from '../../i18n';
import type { BarcodeFormat } from '../../models/barcodeFormat';
import { BarcodeSymbol } from './BarcodeSymbol';
import { CardScrim } from './CardScrim';
import { CardText } from './CardText';

const PADDING = 8;
const CAPTION_HEIGHT = 24;
/** Bars stay shorter than a square symbol, as on a printed card. */
const LINEAR_HEIGHT_RATIO = 0.75;

interface BarcodePanelProps {
  format: BarcodeFormat;
  code: string;
  bounds: Size;
}

/** The white panel on a loyalty card, or its outline while the code is invalid. */
export function BarcodePanel({ format, code, bounds }: BarcodePanelProps) {
  const { modules, error } = useBarcode(format, code);
  const { colors } = useTheme();
  const { isLinear } = BARCODE_SPECS[format];
  const linearHeight = Math.round(bounds.height * LINEAR_HEIGHT_RATIO);

  if (error) {
    return (
      <View
        className="items-center justify-center rounded-tile border border-dashed"
        style={{ height: linearHeight, borderColor: colors.text }}
      >
        <CardScrim>
          <CardText variant="caption">{t('barcode.placeholder')}</CardText>
        </CardScrim>
      </View>
    );
  }
  if (!modules) {
    return null;
  }
  const symbolBounds = {
    width: bounds.width - 2 * PADDING,
    height:
      (isLinear ? linearHeight - CAPTION_HEIGHT : bounds.height) - 2 * PADDING,
  };
  return (
    <View
      className="items-center justify-center gap-1 rounded-tile bg-white"
      style={[
        { padding: PADDING },
        isLinear ? { paddingTop: PADDING * 1.5 } : { alignSelf: 'center' },
      ]}
    >
      <BarcodeSymbol format={format} modules={modules} bounds={symbolBounds} />
      {isLinear && (
        <ColorSchemeContext value="light">
          <CardText variant="monoSmall">
            {formatBarcodeText(format, code)}
          </CardText>
        </ColorSchemeContext>
      )}
    </View>
  );
}
