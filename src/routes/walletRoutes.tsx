import { CardDetailScreen } from '../containers/Wallet/detail/CardDetailScreen';
import { CardEditorScreen } from '../containers/Wallet/editors/CardEditorScreen';
import { ScanViewScreen } from '../containers/Wallet/ScanViewScreen';
import type { WalletType } from '../models/wallet';
import { SLIDE_UP, VaultStack } from './vaultStack';

export type WalletRouteParams = {
  CardDetail: { recordId: string };
  CardEditor: { type: WalletType; recordId?: string };
  ScanView: { recordId: string };
};

export const walletRoutes = (
  <>
    <VaultStack.Screen
      name="CardDetail"
      component={CardDetailScreen}
      getId={({ params }) => params.recordId}
    />
    <VaultStack.Screen
      name="CardEditor"
      component={CardEditorScreen}
      getId={({ params }) => params.recordId ?? params.type}
      options={SLIDE_UP}
    />
    <VaultStack.Screen
      name="ScanView"
      component={ScanViewScreen}
      getId={({ params }) => params.recordId}
      options={SLIDE_UP}
    />
  </>
);
