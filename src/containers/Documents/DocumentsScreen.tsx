import { MessageView } from '../../components/MessageView';
import { TabScreen } from '../../components/TabScreen';
import { t } from '../../i18n';

export function DocumentsScreen() {
  return (
    <TabScreen title={t('home.tabs.Documents')}>
      <MessageView
        icon="card-account-details-outline"
        title={t('documents.emptyTitle')}
        body={t('documents.emptyBody')}
      />
    </TabScreen>
  );
}
