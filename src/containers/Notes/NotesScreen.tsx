import { MessageView } from '../../components/MessageView';
import { TabScreen } from '../../components/TabScreen';
import { t } from '../../i18n';

export function NotesScreen() {
  return (
    <TabScreen title={t('home.tabs.Notes')}>
      <MessageView
        icon="note-plus-outline"
        title={t('notes.emptyTitle')}
        body={t('notes.emptyBody')}
      />
    </TabScreen>
  );
}
