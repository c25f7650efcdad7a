import { Tile } from '../../components/Tile';
import { WALLET_ICONS } from '../../components/wallet/walletIcons';
import { getCardSummary } from '../../core/cards/getCardSummary';
import type { WidgetCard } from '../../models/widgets';

/** The props with which a Row or a RadioRow names `card`. */
export function getCardRowProps(card: WidgetCard) {
  const { title, identifier } = getCardSummary(card);
  return {
    title,
    subtitle: identifier,
    numberOfLines: 1,
    leading: <Tile palette={card.palette} icon={WALLET_ICONS[card.type]} />,
  };
}
