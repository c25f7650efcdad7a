import { useIsFocused, useNavigation } from '@react-navigation/native';

import { MessageView } from '../../components/MessageView';
import { MissingRecordScreen } from '../../components/record/DetailScreen';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScanView } from '../../components/wallet/ScanView';
import { useBarcode } from '../../hooks/useBarcode';
import { useRecord } from '../../hooks/useRecord';
import { t } from '../../i18n';
import type { LoyaltyCard } from '../../models/wallet';
import type { VaultScreenProps } from '../../routes/vaultStack';

function CardScanView({ card }: { card: LoyaltyCard }) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { name, palette, format, code } = card;
  const { modules, error } = useBarcode(format, code);

  if (error) {
    return (
      <Screen>
        <ScreenHeader
          title={name}
          leaveAction="close"
          onLeave={navigation.goBack}
        />
        <MessageView
          icon="barcode-off"
          tone="danger"
          title={t('barcode.unavailable')}
          body={error}
        />
      </Screen>
    );
  }
  return (
    <ScanView
      {...{ name, palette, format, modules, isFocused }}
      text={code}
      onClose={navigation.goBack}
    />
  );
}

export function ScanViewScreen({ route }: VaultScreenProps<'ScanView'>) {
  const card = useRecord(['loyaltyCard'], route.params.recordId);
  return card ? <CardScanView card={card} /> : <MissingRecordScreen />;
}
