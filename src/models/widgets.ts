import type { LoyaltyCard, PaymentCard } from './wallet';

export const WIDGET_CARD_TYPES = ['paymentCard', 'loyaltyCard'] as const;
export type WidgetCardType = (typeof WIDGET_CARD_TYPES)[number];
export type WidgetCard = PaymentCard | LoyaltyCard;

export const WIDGET_DISPLAYS = ['last4', 'full'] as const;
/** How much of a payment card's number a widget shows. */
export type WidgetDisplay = (typeof WIDGET_DISPLAYS)[number];

/** A card that the owner made available to widgets. */
export interface WidgetChoice {
  recordId: string;
  display: WidgetDisplay;
}

export interface ChosenCard {
  card: WidgetCard;
  display: WidgetDisplay;
}
