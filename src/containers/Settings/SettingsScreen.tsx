import { TabScreen } from '../../components/TabScreen';
import { t } from '../../i18n';

export function SettingsScreen() {
  return <TabScreen title={t('home.tabs.Settings')}>{null}</TabScreen>;
}
