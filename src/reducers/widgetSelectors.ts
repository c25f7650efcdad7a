import { createSelector } from '@reduxjs/toolkit';

import { WIDGET_CARD_TYPES, type ChosenCard } from '../models/widgets';
import { createRecordsSelector } from './recordSelectors';
import type { VaultState } from './store';

export const selectWidgetCards = createRecordsSelector(WIDGET_CARD_TYPES);

/** The chosen cards that still exist, in the order of their choice. */
export const selectChosenCards: (state: VaultState) => ChosenCard[] =
  createSelector(
    [selectWidgetCards, (state: VaultState) => state.extensions.widgetChoices],
    (cards, choices) =>
      choices.flatMap(({ recordId, display }) => {
        const card = cards.find(({ id }) => id === recordId);
        return card ? [{ card, display }] : [];
      }),
  );
