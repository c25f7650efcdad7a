import type { Services } from '../../device/services';
import type { BarcodeFormat } from '../../models/barcodeFormat';
import type { LoyaltyCard, PaymentCard } from '../../models/wallet';
import type {
  ChosenCard,
  WidgetCard,
  WidgetDisplay,
} from '../../models/widgets';
import { formatBarcodeText } from '../barcode/barcodeContent';
import { BARCODE_SPECS } from '../barcode/barcodeSpecs';
import { encodeBarcode, type BarcodeModules } from '../barcode/encodeBarcode';
import { detectNetwork, groupCardNumber } from '../cards/cardNumber';
import { getCardSummary } from '../cards/getCardSummary';
import { openSnapshot } from './envelope';
import { getSnapshotColors, type SnapshotColors } from './snapshotColors';

interface CardEntry {
  id: string;
  /** The deep link that a tap opens. */
  url: string;
  title: string;
  colors: SnapshotColors;
}

interface BankCardEntry extends CardEntry {
  network: string;
  lastFour: string;
  maskedNumber: string;
  fullNumber: string | null;
}

export interface BarcodeCardEntry extends CardEntry {
  caption: string;
  modules: BarcodeModules;
  /** With `content`, what `modules` encodes. Only Scan View reads the two. */
  format: BarcodeFormat;
  content: string;
}

export interface WidgetSnapshot {
  bankCards: BankCardEntry[];
  barcodeCards: BarcodeCardEntry[];
}

function createCardEntry(card: WidgetCard, urlHost: string): CardEntry {
  return {
    id: card.id,
    url: `clasp://${urlHost}/${encodeURIComponent(card.id)}`,
    title: getCardSummary(card).title,
    colors: getSnapshotColors(card.palette),
  };
}

export function createBankCardEntry(
  card: PaymentCard,
  display: WidgetDisplay,
): BankCardEntry {
  const lastFour = card.number.slice(-4);
  return {
    ...createCardEntry(card, 'card'),
    network: detectNetwork(card.number)?.name ?? '',
    lastFour,
    maskedNumber: `•••• ${lastFour}`,
    fullNumber: display === 'full' ? groupCardNumber(card.number) : null,
  };
}

/** Returns null when the card's code is invalid for its format. */
async function createBarcodeCardEntry(
  card: LoyaltyCard,
): Promise<BarcodeCardEntry | null> {
  const { format } = card;
  const barcode = await encodeBarcode(format, card.code);
  if (!barcode.isValid) {
    return null;
  }
  const { content, modules } = barcode;
  const { isLinear } = BARCODE_SPECS[format];
  return {
    ...createCardEntry(card, 'scan'),
    caption: isLinear ? formatBarcodeText(format, content) : '',
    modules,
    format,
    content,
  };
}

export async function createWidgetSnapshot(
  chosenCards: ChosenCard[],
): Promise<WidgetSnapshot> {
  const snapshot: WidgetSnapshot = { bankCards: [], barcodeCards: [] };
  for (const { card, display } of chosenCards) {
    if (card.type === 'paymentCard') {
      snapshot.bankCards.push(createBankCardEntry(card, display));
      continue;
    }
    const entry = await createBarcodeCardEntry(card);
    if (entry) {
      snapshot.barcodeCards.push(entry);
    }
  }
  return snapshot;
}

/** Needs no open vault. Returns null when nothing readable is published. */
export async function readWidgetSnapshot({
  crypto,
  extensions,
}: Pick<Services, 'crypto' | 'extensions'>): Promise<WidgetSnapshot | null> {
  const [key, sealed] = await Promise.all([
    extensions.readWidgetKey(),
    extensions.readWidgetSnapshot(),
  ]);
  return key && sealed && openSnapshot(crypto, 'widgets', key, sealed);
}
