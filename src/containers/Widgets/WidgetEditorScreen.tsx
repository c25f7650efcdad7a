import { useState } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { WALLET_ICONS } from '../../components/wallet/walletIcons';
import { getCardSummary } from '../../core/cards/getCardSummary';
import { createRecordSorter } from '../../core/records/sortRecords';
import { foldText } from '../../core/text/foldText';
import { useVaultSelector, useVaultStore } from '../../hooks/useVaultStore';
import { t } from '../../i18n';
import type { WidgetCard } from '../../models/widgets';
import {
  selectChosenCards,
  selectWidgetCards,
} from '../../reducers/widgetSelectors';
import type { VaultScreenProps } from '../../routes/vaultStack';
import { WidgetForm } from './WidgetForm';

const sortCards = createRecordSorter<WidgetCard>(card =>
  foldText(getCardSummary(card).title),
);

export function WidgetEditorScreen({
  navigation,
  route,
}: VaultScreenProps<'WidgetEditor'>) {
  const { type, recordId } = route.params;
  const store = useVaultStore();
  // Read once, so that a save does not change the screen while it slides away.
  const [chosenCards] = useState(() => selectChosenCards(store.getState()));
  const storedChoice = chosenCards.find(({ card }) => card.id === recordId);
  const unavailableIds = chosenCards
    .filter(choice => choice !== storedChoice)
    .map(({ card }) => card.id);
  const cards = sortCards(
    useVaultSelector(selectWidgetCards).filter(
      card => card.type === type && !unavailableIds.includes(card.id),
    ),
  );
  const [firstCard] = cards;

  if (firstCard) {
    return (
      <WidgetForm
        cards={cards}
        initialValues={storedChoice ?? { card: firstCard, display: 'last4' }}
        isStored={!!storedChoice}
      />
    );
  }
  return (
    <Screen>
      <ScreenHeader
        title={t(`widgets.${type}.name`)}
        onLeave={navigation.goBack}
      />
      <EmptyState
        icon={WALLET_ICONS[type]}
        title={t(`widgets.${type}.emptyTitle`)}
        body={t(`widgets.${type}.emptyBody`)}
        addLabel={t(`widgets.${type}.emptyAction`)}
        onAdd={() => navigation.navigate('CardEditor', { type })}
      />
    </Screen>
  );
}
