import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { PaletteSurface } from '../../components/PaletteSurface';
import { BarcodeSymbol } from '../../components/wallet/BarcodeSymbol';
import { CardText } from '../../components/wallet/CardText';
import { WALLET_ICONS } from '../../components/wallet/walletIcons';
import { formatBarcodeText } from '../../core/barcode/barcodeContent';
import type { Size } from '../../core/barcode/barcodeLayout';
import { BARCODE_SPECS } from '../../core/barcode/barcodeSpecs';
import { getCardSummary } from '../../core/cards/getCardSummary';
import { createBankCardEntry } from '../../core/snapshots/widgetSnapshot';
import { useBarcode } from '../../hooks/useBarcode';
import { ColorSchemeContext } from '../../hooks/useTheme';
import { t } from '../../i18n';
import type { LoyaltyCard, PaymentCard } from '../../models/wallet';
import type {
  ChosenCard,
  WidgetCardType,
  WidgetDisplay,
} from '../../models/widgets';
import { getPaletteIndex } from '../../styles/palettes';
import { useCardWidth } from '../Wallet/useCardWidth';

type WidgetFamily = 'small' | 'medium';

/** Around a widget's content, and between two small widgets. */
const MARGIN = 16;
const TITLE_HEIGHT = 28;
const PANEL_PADDING = 6;
const CAPTION_HEIGHT = 24;
/** A full number of 19 digits fits a narrower widget only in smaller type. */
const LARGE_NUMBER_MIN_WIDTH = 320;

/** Two small widgets side by side are as wide as a medium one. */
function useWidgetSize(family: WidgetFamily): Size {
  const mediumWidth = useCardWidth();
  const height = (mediumWidth - MARGIN) / 2;
  return { width: family === 'small' ? height : mediumWidth, height };
}

function WidgetFrame(props: {
  family: WidgetFamily;
  palette: number;
  description: string;
  children: ReactNode;
}) {
  return (
    <PaletteSurface
      accessible
      role="img"
      aria-label={t('widgets.preview', { description: props.description })}
      palette={props.palette}
      className="justify-between self-center rounded-sheet"
      style={[useWidgetSize(props.family), { padding: MARGIN }]}
    >
      {props.children}
    </PaletteSurface>
  );
}

function BankCardPreview(props: {
  family: WidgetFamily;
  card: PaymentCard;
  display: WidgetDisplay;
}) {
  const { family, card, display } = props;
  const { title, network, fullNumber, maskedNumber } = createBankCardEntry(
    card,
    display,
  );
  const number = fullNumber ?? maskedNumber;
  const isSmall = family === 'small';
  // A small widget has room for two groups of digits on each line.
  const isWrapped = isSmall && !!fullNumber;
  const isNarrow = useWidgetSize(family).width < LARGE_NUMBER_MIN_WIDTH;
  return (
    <WidgetFrame
      family={family}
      palette={card.palette}
      description={`${title}, ${number}`}
    >
      <View className="flex-row gap-3">
        <CardText variant="button" className="flex-1">
          {title}
        </CardText>
        {!isSmall && <CardText variant="button">{network}</CardText>}
      </View>
      <View>
        <CardText
          variant={fullNumber && isNarrow ? 'mono' : 'monoLarge'}
          numberOfLines={3}
          allowFontScaling={false}
          className={clsx(isWrapped && 'w-28')}
        >
          {number}
        </CardText>
        {isSmall && !isWrapped && (
          <CardText variant="secondary">{network}</CardText>
        )}
      </View>
    </WidgetFrame>
  );
}

function BarcodePreview(props: { family: WidgetFamily; card: LoyaltyCard }) {
  const { family, card } = props;
  const { title } = getCardSummary(card);
  const { modules, error } = useBarcode(card.format, card.code);
  const { width, height } = useWidgetSize(family);
  const { isLinear } = BARCODE_SPECS[card.format];
  const hasCaption = isLinear && family === 'medium';
  const inset = 2 * (MARGIN + PANEL_PADDING);
  const bounds = {
    width: width - inset,
    height: height - inset - TITLE_HEIGHT - (hasCaption ? CAPTION_HEIGHT : 0),
  };
  return (
    <WidgetFrame family={family} palette={card.palette} description={title}>
      <CardText variant="button">{title}</CardText>
      {!!error && <CardText>{t('barcode.unavailable')}</CardText>}
      {modules && (
        <View
          className={clsx(
            'items-center justify-center rounded-tile bg-white',
            !isLinear && 'self-center',
          )}
          style={{ padding: PANEL_PADDING }}
        >
          <View className={clsx(hasCaption && 'py-0.5')}>
            <BarcodeSymbol {...{ modules, bounds }} format={card.format} />
          </View>
          {hasCaption && (
            <ColorSchemeContext value="light">
              <CardText variant="monoSmall" allowFontScaling={false}>
                {formatBarcodeText(card.format, card.code)}
              </CardText>
            </ColorSchemeContext>
          )}
        </View>
      )}
    </WidgetFrame>
  );
}

/** Draws what the home screen's widget of that size will show. */
export function WidgetPreview({
  family,
  card,
  display,
}: ChosenCard & { family: WidgetFamily }) {
  return card.type === 'paymentCard' ? (
    <BankCardPreview {...{ family, card, display }} />
  ) : (
    <BarcodePreview {...{ family, card }} />
  );
}

export function EmptyWidgetPreview({ type }: { type: WidgetCardType }) {
  const name = t(`widgets.${type}.name`);
  return (
    <WidgetFrame
      family="small"
      palette={getPaletteIndex('graphite')}
      description={name}
    >
      <Icon name={WALLET_ICONS[type]} size={28} />
      <View>
        <CardText variant="secondaryStrong">
          {t('widgets.placeholderTitle')}
        </CardText>
        <CardText variant="caption">{name}</CardText>
      </View>
    </WidgetFrame>
  );
}
