import { MessageView } from '../../components/MessageView';
import { TabScreen } from '../../components/TabScreen';
import { t } from '../../i18n';

export function LoginsScreen() {
  return (
    <TabScreen title={t('home.tabs.Logins')}>
      <MessageView
        icon="key-plus"
        title={t('logins.emptyTitle')}
        body={t('logins.emptyBody')}
      />
    </TabScreen>
  );
}
