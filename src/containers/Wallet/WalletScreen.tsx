import { MessageView } from '../../components/MessageView';
import { TabScreen } from '../../components/TabScreen';
import { t } from '../../i18n';

export function WalletScreen() {
  return (
    <TabScreen title={t('home.tabs.Wallet')}>
      <MessageView
        icon="credit-card-plus-outline"
        title={t('wallet.emptyTitle')}
        body={t('wallet.emptyBody')}
      />
    </TabScreen>
  );
}
