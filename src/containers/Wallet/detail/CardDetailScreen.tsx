import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { View } from 'react-native';

import { Group } from '../../../components/Group';
import {
  DetailScreen,
  MissingRecordScreen,
} from '../../../components/record/DetailScreen';
import { FieldRow } from '../../../components/record/FieldRow';
import {
  RoundActions,
  type RoundAction,
} from '../../../components/RoundActions';
import { SpringPressable } from '../../../components/SpringPressable';
import { CardFace } from '../../../components/wallet/CardFace';
import { getCardSummary } from '../../../core/cards/getCardSummary';
import { useCopy } from '../../../hooks/useCopy';
import { useRecord } from '../../../hooks/useRecord';
import { RevealAllContext } from '../../../hooks/useReveal';
import { t } from '../../../i18n';
import { WALLET_TYPES, type WalletRecord } from '../../../models/wallet';
import type { VaultScreenProps } from '../../../routes/vaultStack';
import { useCardWidth } from '../useCardWidth';
import { useExpiryAlert } from '../useExpiryAlert';
import { getCardFields } from './getCardFields';

function getHeaderTitle(record: WalletRecord): string {
  if (record.type !== 'loyaltyCard') {
    return t(`wallet.types.${record.type}.name`);
  }
  return record.kind === 'other'
    ? t('wallet.card')
    : t('wallet.kindTitle', { kind: t(`wallet.kinds.${record.kind}`) });
}

function CardDetail({ record }: { record: WalletRecord }) {
  const navigation = useNavigation();
  const copy = useCopy();
  const width = useCardWidth();
  const expiryAlert = useExpiryAlert(record);
  const [isRevealed, setIsRevealed] = useState(false);
  useFocusEffect(useCallback(() => () => setIsRevealed(false), []));

  const { type, id: recordId } = record;
  const { title } = getCardSummary(record);
  const fields = getCardFields(record);
  const mainAction: RoundAction =
    type === 'loyaltyCard'
      ? {
          icon: 'barcode-scan',
          label: t('wallet.actions.showToScan'),
          onPress: () => navigation.navigate('ScanView', { recordId }),
        }
      : {
          icon: isRevealed ? 'eye-off-outline' : 'eye-outline',
          label: t(`wallet.actions.${isRevealed ? 'hideAll' : 'showAll'}`),
          onPress: () => setIsRevealed(!isRevealed),
        };

  return (
    <RevealAllContext value={isRevealed}>
      <DetailScreen
        record={record}
        name={title}
        headerTitle={getHeaderTitle(record)}
      >
        <View className="items-center">
          <SpringPressable
            aria-label={[title, expiryAlert?.text].filter(Boolean).join(', ')}
            accessibilityHint={mainAction.label}
            onPress={mainAction.onPress}
          >
            <CardFace card={record} {...{ width, expiryAlert, isRevealed }} />
          </SpringPressable>
        </View>
        <RoundActions
          actions={[
            mainAction,
            {
              icon: 'content-copy',
              label: t(
                `wallet.actions.${type === 'licence' ? 'copyKey' : 'copyNumber'}`,
              ),
              onPress: () => copy(fields[0]?.value ?? ''),
            },
            {
              icon: 'pencil-outline',
              label: t('actions.edit'),
              onPress: () =>
                navigation.navigate('CardEditor', { type, recordId }),
            },
          ]}
        />
        <Group>
          {fields.map(field => (
            <FieldRow key={field.label} {...field} />
          ))}
        </Group>
      </DetailScreen>
    </RevealAllContext>
  );
}

export function CardDetailScreen({ route }: VaultScreenProps<'CardDetail'>) {
  const record = useRecord(WALLET_TYPES, route.params.recordId);
  return record ? <CardDetail record={record} /> : <MissingRecordScreen />;
}
