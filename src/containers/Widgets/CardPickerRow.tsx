import { useState } from 'react';

import { Group } from '../../components/Group';
import { RadioRow } from '../../components/RadioRow';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { t } from '../../i18n';
import type { WidgetCard } from '../../models/widgets';
import { getCardRowProps } from './getCardRowProps';

interface CardPickerRowProps {
  cards: WidgetCard[];
  selectedCard: WidgetCard;
  onChange(card: WidgetCard): void;
}

export function CardPickerRow({
  cards,
  selectedCard,
  onChange,
}: CardPickerRowProps) {
  const [isChoosing, setIsChoosing] = useState(false);
  return (
    <>
      <Row
        {...getCardRowProps(selectedCard)}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <Sheet
          title={t(`widgets.${selectedCard.type}.add`)}
          onClose={() => setIsChoosing(false)}
        >
          <Group>
            {cards.map(card => (
              <RadioRow
                key={card.id}
                {...getCardRowProps(card)}
                isSelected={card.id === selectedCard.id}
                onPress={() => {
                  setIsChoosing(false);
                  onChange(card);
                }}
              />
            ))}
          </Group>
        </Sheet>
      )}
    </>
  );
}
