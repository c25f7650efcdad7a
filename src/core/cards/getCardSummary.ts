import { t } from '../../i18n';
import type { WalletCard } from '../../models/wallet';
import { removeSeparators } from '../text/normalizeCode';
import { detectNetwork } from './cardNumber';

interface CardSummary {
  /** Never empty. */
  title: string;
  /** Tells the card apart without giving a secret away, as in "Visa •••• 4242". */
  identifier: string;
}

function appendLastFour(label: string, number: string): string {
  const digits = removeSeparators(number).slice(-4);
  return digits ? t('wallet.lastFour', { label, digits }) : '';
}

function getSummaryParts(card: WalletCard): CardSummary {
  switch (card.type) {
    case 'paymentCard': {
      const label = detectNetwork(card.number)?.name ?? t('wallet.card');
      return {
        title: card.name,
        identifier: appendLastFour(label, card.number),
      };
    }
    case 'bankAccount':
      return {
        title: card.bankName,
        identifier:
          appendLastFour(t('wallet.fields.iban'), card.iban) ||
          appendLastFour(t('wallet.account'), card.accountNumber),
      };
    case 'loyaltyCard':
      return { title: card.name, identifier: t(`wallet.kinds.${card.kind}`) };
    case 'licence':
      return {
        title: card.product,
        identifier: card.seats
          ? t('wallet.licenceSeats', { count: card.seats })
          : t('wallet.licence'),
      };
  }
}

/** Names a card in the deck, in search results and in widgets. */
export function getCardSummary(card: WalletCard): CardSummary {
  const { title, identifier } = getSummaryParts(card);
  return { title: title || t(`wallet.types.${card.type}.name`), identifier };
}
