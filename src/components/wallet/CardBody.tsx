import { View } from 'react-native';

import type { Size } from '../../core/barcode/barcodeLayout';
import {
  detectNetwork,
  groupCardNumber,
  maskNumber,
} from '../../core/cards/cardNumber';
import { groupInFours } from '../../core/text/normalizeCode';
import type { WalletCard } from '../../models/wallet';
import { MASK } from '../FieldButtons';
import { Icon } from '../Icon';
import { BarcodePanel } from './BarcodePanel';
import { CardScrim } from './CardScrim';
import { CardText } from './CardText';
import { WALLET_ICONS } from './walletIcons';

// JetBrains Mono's characters are 0.6 em wide.
const NUMBER_VARIANTS = [
  { variant: 'monoLarge', characterWidth: 12 },
  { variant: 'mono', characterWidth: 9.6 },
] as const;

type PrintedCard = Exclude<WalletCard, { type: 'loyaltyCard' }>;

function getPrintedText(card: PrintedCard, isRevealed: boolean) {
  switch (card.type) {
    case 'paymentCard':
      return {
        number:
          isRevealed && card.number
            ? groupCardNumber(card.number)
            : maskNumber(card.number),
        owner: card.holder,
        network: detectNetwork(card.number)?.name,
      };
    case 'bankAccount': {
      const fullNumber = groupInFours(card.iban) || card.accountNumber;
      return {
        number:
          isRevealed && fullNumber
            ? fullNumber
            : maskNumber(card.iban || card.accountNumber),
        owner: card.holder,
      };
    }
    case 'licence':
      return {
        number: isRevealed && card.key ? card.key : MASK,
        owner: card.vendor,
      };
  }
}

interface CardBodyProps {
  card: WalletCard;
  bounds: Size;
  isRevealed: boolean;
}

/** What a card shows below its name. */
export function CardBody({ card, bounds, isRevealed }: CardBodyProps) {
  if (card.type === 'loyaltyCard') {
    return (
      <BarcodePanel format={card.format} code={card.code} bounds={bounds} />
    );
  }
  const { number, owner, network } = getPrintedText(card, isRevealed);
  const numberVariant = NUMBER_VARIANTS.find(
    ({ characterWidth }) => number.length * characterWidth <= bounds.width,
  )?.variant;

  return (
    <CardScrim
      aria-hidden
      className={card.artFileId ? 'h-auto' : 'h-[70%] justify-between'}
    >
      <CardText
        variant={numberVariant ?? 'monoSmall'}
        numberOfLines={2}
        allowFontScaling={false}
      >
        {number}
      </CardText>
      <View className="flex-row items-center gap-3">
        <CardText variant="section" className="flex-1">
          {owner}
        </CardText>
        {network ? (
          <CardText variant="button">{network}</CardText>
        ) : (
          <Icon name={WALLET_ICONS[card.type]} />
        )}
      </View>
    </CardScrim>
  );
}
