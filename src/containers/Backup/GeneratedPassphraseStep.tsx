import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import type { PendingPassphrase } from '../../core/backup/pendingPassphrase';
import { useCopy } from '../../hooks/useCopy';
import { useIsCompact } from '../../hooks/useIsCompact';
import { t } from '../../i18n';
import { StepScreen } from './StepScreen';

interface GeneratedPassphraseStepProps extends PendingPassphrase {
  onAccept(): void;
  onUseOwn(): void;
  onLeave(): void;
}

export function GeneratedPassphraseStep({
  passphrase,
  isResumed,
  onAccept,
  onUseOwn,
  onLeave,
}: GeneratedPassphraseStepProps) {
  const copy = useCopy();
  const isCompact = useIsCompact();
  return (
    <StepScreen
      headerTitle={t('backup.title')}
      icon={isCompact ? undefined : 'key-variant'}
      title={t('backup.generated.title')}
      body={t('backup.generated.body')}
      onLeave={onLeave}
      footer={
        <>
          <Button label={t('backup.generated.accept')} onPress={onAccept} />
          <Button
            label={t('backup.generated.useOwn')}
            variant="plain"
            onPress={onUseOwn}
          />
        </>
      }
    >
      <View className="items-center gap-4 rounded-group bg-surface p-4">
        <View
          accessible
          // Spaced, so that a screen reader spells it out.
          aria-label={`${t('backup.passphrase')}: ${[...passphrase].join(' ')}`}
          className="flex-row flex-wrap justify-center gap-x-5 gap-y-1 px-2"
        >
          {passphrase.split('-').map((group, index) => (
            <Text key={index} variant={isCompact ? 'monoLarge' : 'monoTitle'}>
              {group}
            </Text>
          ))}
        </View>
        <Button
          label={t('backup.generated.copy')}
          icon="content-copy"
          variant="secondary"
          onPress={() => copy(passphrase)}
        />
      </View>
      <Notice
        tone="info"
        message={t(`backup.generated.${isResumed ? 'resumed' : 'fresh'}`)}
      />
    </StepScreen>
  );
}
