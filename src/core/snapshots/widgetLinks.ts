import type { Services } from '../../device/services';
import { readWidgetSnapshot, type BarcodeCardEntry } from './widgetSnapshot';

const SETTINGS_URL = 'clasp://widgets';

type WidgetLink =
  | { target: 'settings' }
  | { target: 'bankCard'; recordId: string }
  | { target: 'scanView'; card: BarcodeCardEntry };

/**
 * `url` is untrusted, so it is never parsed: it must equal a link that the app
 * published. Returns null for any other.
 */
export async function resolveWidgetLink(
  services: Pick<Services, 'crypto' | 'extensions'>,
  url: string,
): Promise<WidgetLink | null> {
  if (url === SETTINGS_URL) {
    return { target: 'settings' };
  }
  const snapshot = await readWidgetSnapshot(services);
  const bankCard = snapshot?.bankCards.find(entry => entry.url === url);
  if (bankCard) {
    return { target: 'bankCard', recordId: bankCard.id };
  }
  const card = snapshot?.barcodeCards.find(entry => entry.url === url);
  return card ? { target: 'scanView', card } : null;
}
