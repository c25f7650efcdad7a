import { useNavigation } from '@react-navigation/native';

import { Group } from '../../components/Group';
import { Row } from '../../components/Row';
import { ScrollContent } from '../../components/ScrollContent';
import { TabScreen } from '../../components/TabScreen';
import { t } from '../../i18n';
import { AutofillRow } from '../Autofill/AutofillRow';
import { BackupGroup } from '../Backup/BackupGroup';
import { RemindersRow } from '../Reminders/RemindersRow';
import { WidgetsRow } from '../Widgets/WidgetsRow';
import { AutoLockRow } from './AutoLockRow';
import { BiometricsRow } from './BiometricsRow';
import { ThemeRow } from './ThemeRow';
import { WipeRow } from './WipeRow';

/** No row may look different in the decoy. */
export function SettingsScreen() {
  const navigation = useNavigation();
  return (
    <TabScreen title={t('home.tabs.Settings')}>
      <ScrollContent hasFooter>
        <Group title={t('settings.securitySection')}>
          <Row
            icon="dialpad"
            title={t('settings.changePasscode.title')}
            onPress={() => navigation.navigate('ChangePasscode')}
          />
          <BiometricsRow />
          <AutoLockRow />
          <Row
            icon="drama-masks"
            title={t('settings.decoy.title')}
            onPress={() => navigation.navigate('Decoy')}
          />
        </Group>
        <Group title={t('settings.phoneSection')}>
          <RemindersRow />
          <AutofillRow />
          <WidgetsRow />
          <ThemeRow />
        </Group>
        <BackupGroup />
        <Group>
          <WipeRow />
        </Group>
      </ScrollContent>
    </TabScreen>
  );
}
