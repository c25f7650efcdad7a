import { View } from 'react-native';

import { Button } from '../../components/Button';
import { FactList } from '../../components/FactList';
import { t } from '../../i18n';
import { StepScreen } from './StepScreen';

const FACTS = [
  ['file', 'file-search-outline'],
  ['passphrase', 'key-variant'],
  ['preview', 'eye-outline'],
] as const;

interface ChooseFileStepProps {
  isBusy: boolean;
  onChoose(): void;
  onLeave(): void;
}

export function ChooseFileStep({
  isBusy,
  onChoose,
  onLeave,
}: ChooseFileStepProps) {
  return (
    <StepScreen
      headerTitle={t('restore.title')}
      icon="backup-restore"
      title={t('restore.headline')}
      onLeave={onLeave}
      footer={
        <Button
          label={t('restore.choose')}
          isBusy={isBusy}
          onPress={onChoose}
        />
      }
    >
      <View className="rounded-group bg-surface p-4">
        <FactList
          facts={FACTS.map(([topic, icon]) => ({
            icon,
            title: t(`restore.${topic}.title`),
            body: t(`restore.${topic}.body`),
          }))}
        />
      </View>
    </StepScreen>
  );
}
