import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getCardSummary } from '../../core/cards/getCardSummary';
import type { ExpiryStatus } from '../../core/dates/expiry';
import type { WalletCard } from '../../models/wallet';
import { Icon } from '../Icon';
import { RecordMarks } from '../record/RecordMarks';
import { CardBody } from './CardBody';
import { CardScrim } from './CardScrim';
import { CardSurface, getCardHeight } from './CardSurface';
import { CardText } from './CardText';

/** The part of a card that stays visible in the deck. */
export const STRIP_HEIGHT = 58;

const MIN_REGULAR_WIDTH = 320;
const LAYOUTS = {
  regular: { padding: 20, title: 'header', detail: 'secondaryStrong' },
  narrow: { padding: 16, title: 'rowTitle', detail: 'caption' },
} as const;

interface CardFaceProps {
  card: WalletCard;
  width: number;
  /** Replaces the identifier, for a card that is expiring or expired. */
  expiryAlert?: ExpiryStatus | null;
  /** Draws only the strip, because the next card covers the rest. */
  isCovered?: boolean;
  isRevealed?: boolean;
  /** Leaves room for a button at the end of the strip. */
  hasStripButton?: boolean;
  /** Controls laid over the face. Screen readers then read only those. */
  children?: ReactNode;
}

export function CardFace({
  card,
  width,
  expiryAlert,
  isCovered = false,
  isRevealed = false,
  hasStripButton = false,
  children,
}: CardFaceProps) {
  const { title, identifier } = getCardSummary(card);
  const layout = LAYOUTS[width < MIN_REGULAR_WIDTH ? 'narrow' : 'regular'];
  const bodyBounds = {
    width: width - 2 * layout.padding,
    height: getCardHeight(width) - STRIP_HEIGHT - layout.padding,
  };
  const bodyShowsIdentifier =
    !isCovered && (card.type === 'paymentCard' || card.type === 'bankAccount');
  const detail = expiryAlert?.text ?? (bodyShowsIdentifier ? '' : identifier);

  return (
    <CardSurface
      palette={card.palette}
      artFileId={card.artFileId}
      width={width}
    >
      <View
        aria-hidden={!!children}
        className="flex-1"
        style={{ padding: layout.padding, paddingTop: 0 }}
      >
        <View
          className={clsx(
            'flex-row items-center justify-between',
            card.artFileId ? 'gap-5' : 'gap-2',
          )}
          style={{ height: STRIP_HEIGHT }}
        >
          <CardScrim className="min-h-8 shrink justify-center">
            <CardText variant={layout.title}>{title}</CardText>
          </CardScrim>
          {(!!detail || card.pinned || card.favourite) && (
            <CardScrim className="min-h-8 max-w-[75%] flex-row items-center gap-1.5">
              <RecordMarks record={card} />
              {expiryAlert && (
                <Icon
                  name={
                    expiryAlert.state === 'expired'
                      ? 'alert-circle'
                      : 'clock-outline'
                  }
                  size={16}
                />
              )}
              {!!detail && (
                <CardText variant={layout.detail} className="shrink">
                  {detail}
                </CardText>
              )}
              {hasStripButton && <View className="w-7" />}
            </CardScrim>
          )}
        </View>
        {!isCovered && (
          <View className="flex-1 justify-end">
            <CardBody card={card} bounds={bodyBounds} isRevealed={isRevealed} />
          </View>
        )}
      </View>
      {children}
    </CardSurface>
  );
}
