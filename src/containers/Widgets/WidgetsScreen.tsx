import { View } from 'react-native';

import { AddRow } from '../../components/AddRow';
import { Group } from '../../components/Group';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { SpringPressable } from '../../components/SpringPressable';
import { StepList } from '../../components/StepList';
import { Text } from '../../components/Text';
import { useServices } from '../../hooks/useServices';
import { useVaultSelector } from '../../hooks/useVaultStore';
import { t } from '../../i18n';
import { WIDGET_CARD_TYPES, type WidgetCardType } from '../../models/widgets';
import { selectChosenCards } from '../../reducers/widgetSelectors';
import type { VaultScreenProps } from '../../routes/vaultStack';
import { getCardRowProps } from './getCardRowProps';
import { EmptyWidgetPreview, WidgetPreview } from './WidgetPreview';

const STEP_KEYS = ['hold', 'add', 'choose'] as const;

export function WidgetsScreen({ navigation }: VaultScreenProps<'Widgets'>) {
  const { platform } = useServices().extensions;
  const chosenCards = useVaultSelector(selectChosenCards);
  const sections = WIDGET_CARD_TYPES.map(type => ({
    type,
    cards: chosenCards.filter(({ card }) => card.type === type),
  }));
  const openEditor = (type: WidgetCardType, recordId?: string) =>
    navigation.navigate('WidgetEditor', { type, recordId });

  return (
    <Screen>
      <ScreenHeader title={t('widgets.title')} onLeave={navigation.goBack} />
      <ScrollContent>
        <View className="flex-row justify-center gap-4">
          {sections.map(({ type, cards: [firstCard] }) => (
            <SpringPressable
              key={type}
              aria-label={t(`widgets.${type}.name`)}
              onPress={() => openEditor(type, firstCard?.card.id)}
            >
              {firstCard ? (
                <WidgetPreview family="small" {...firstCard} />
              ) : (
                <EmptyWidgetPreview type={type} />
              )}
            </SpringPressable>
          ))}
        </View>
        <Text variant="secondary" color="textSecondary" className="px-1">
          {t('widgets.intro')}
        </Text>
        {platform === 'ios' && chosenCards.length > 0 && (
          <Notice tone="info" message={t('widgets.iosAssignment')} />
        )}
        {sections.map(({ type, cards }) => (
          <Group key={type} title={t(`widgets.${type}.section`)}>
            {cards.map(({ card, display }) => (
              <Row
                key={card.id}
                {...getCardRowProps(card)}
                {...(type === 'paymentCard' && {
                  subtitle: t(`widgets.displays.${display}`),
                })}
                onPress={() => openEditor(type, card.id)}
              />
            ))}
            <AddRow
              title={t(`widgets.${type}.add`)}
              onPress={() => openEditor(type)}
            />
          </Group>
        ))}
        <StepList
          title={t('widgets.stepsSection')}
          steps={STEP_KEYS.map(key => t(`widgets.steps.${platform}.${key}`))}
        />
      </ScrollContent>
    </Screen>
  );
}
