import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Footer } from '../../components/Footer';
import { Group } from '../../components/Group';
import { Notice } from '../../components/Notice';
import { RadioRow } from '../../components/RadioRow';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { getCardSummary } from '../../core/cards/getCardSummary';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useToast } from '../../hooks/useToast';
import { useVaultDispatch } from '../../hooks/useVaultStore';
import { t } from '../../i18n';
import {
  WIDGET_DISPLAYS,
  type ChosenCard,
  type WidgetCard,
} from '../../models/widgets';
import {
  removeWidgetChoice,
  saveWidgetChoice,
} from '../../reducers/snapshotThunks';
import type { VaultThunk } from '../../reducers/store';
import { PasscodeConfirmation } from '../Settings/PasscodeConfirmation';
import { CardPickerRow } from './CardPickerRow';
import { WidgetPreview } from './WidgetPreview';

interface WidgetFormProps {
  cards: WidgetCard[];
  initialValues: ChosenCard;
  /** Whether `initialValues` is a stored choice, which Save replaces. */
  isStored: boolean;
}

export function WidgetForm({
  cards,
  initialValues,
  isStored,
}: WidgetFormProps) {
  const navigation = useNavigation();
  const dispatch = useVaultDispatch();
  const { showError } = useToast();
  const { isBusy, runExclusively } = useExclusiveAction();
  const [{ card, display }, setValues] = useState(initialValues);
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const [isVerifying, setIsVerifying] = useState(false);
  const initialCard = initialValues.card;
  const title = t(`widgets.${card.type}.name`);
  const wasFullNumberShown =
    card.id === initialCard.id && initialValues.display === 'full';
  const needsPasscode = display === 'full' && !wasFullNumberShown;
  // On a short screen the warning would otherwise appear below the fold.
  const isDisplayFirst = useIsCompact() && card.type === 'paymentCard';

  function leaveScreen() {
    // The user may have gone back during the passcode check or the write.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  function commitAndLeave(change: VaultThunk<Promise<void>>) {
    void runExclusively(() => dispatch(change).then(leaveScreen, showError));
  }

  function saveChoice() {
    const choice = { recordId: card.id, display };
    commitAndLeave(
      saveWidgetChoice(choice, isStored ? initialCard.id : undefined),
    );
  }

  function selectCard(nextCard: WidgetCard) {
    // The full number is a decision about one card, so it does not carry over.
    if (nextCard.id !== card.id) {
      setValues({ card: nextCard, display: 'last4' });
    }
  }

  if (isVerifying) {
    return (
      <PasscodeConfirmation
        headerTitle={title}
        body={t('widgets.verifyBody')}
        onVerified={() => {
          setIsVerifying(false);
          saveChoice();
        }}
        onLeave={() => setIsVerifying(false)}
      />
    );
  }

  const cardGroup = (
    <Group title={t('widgets.cardSection')}>
      <CardPickerRow cards={cards} selectedCard={card} onChange={selectCard} />
    </Group>
  );

  return (
    <Screen>
      <ScreenHeader title={title} onLeave={navigation.goBack} />
      <ScrollContent hasFooter>
        <WidgetPreview family="medium" card={card} display={display} />
        {!isDisplayFirst && cardGroup}
        {card.type === 'paymentCard' ? (
          <Group title={t('widgets.showSection')}>
            {WIDGET_DISPLAYS.map(option => (
              <RadioRow
                key={option}
                title={t(`widgets.displays.${option}`)}
                isSelected={option === display}
                onPress={() => setValues({ card, display: option })}
              />
            ))}
          </Group>
        ) : (
          <Notice tone="info" message={t('widgets.barcodeNotice')} />
        )}
        {display === 'full' && (
          <Notice tone="warning" message={t('widgets.fullNumberWarning')} />
        )}
        {isDisplayFirst && cardGroup}
        {isStored && (
          <Group>
            <Row
              icon="minus-circle-outline"
              color="danger"
              title={t('widgets.remove')}
              trailing={null}
              onPress={() => setIsConfirmingRemoval(true)}
            />
          </Group>
        )}
      </ScrollContent>
      <Footer>
        <Button
          label={t('actions.save')}
          isBusy={isBusy}
          onPress={needsPasscode ? () => setIsVerifying(true) : saveChoice}
        />
      </Footer>
      {isConfirmingRemoval && (
        <ConfirmSheet
          title={t('widgets.removeTitle', {
            name: getCardSummary(initialCard).title,
          })}
          body={t('widgets.removeBody')}
          confirmLabel={t('actions.remove')}
          onConfirm={() => commitAndLeave(removeWidgetChoice(initialCard.id))}
          onClose={() => setIsConfirmingRemoval(false)}
        />
      )}
    </Screen>
  );
}
