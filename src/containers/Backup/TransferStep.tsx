import { useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Footer } from '../../components/Footer';
import type { IconName } from '../../components/Icon';
import { MessageView } from '../../components/MessageView';
import { ProgressBar } from '../../components/ProgressBar';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import type { BackupOptions, TransferStage } from '../../core/backup/types';
import { CancelledError } from '../../core/errors';
import { useBackButton } from '../../hooks/useBackButton';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { t } from '../../i18n';

const STAGE_ICONS: Record<TransferStage, IconName> = {
  checking: 'shield-search',
  writing: 'shield-lock-outline',
  verifying: 'shield-search',
  comparing: 'compare-horizontal',
  restoring: 'backup-restore',
};

export interface TransferStepProps<T> {
  initialStage: TransferStage;
  runTransfer(options: BackupOptions): Promise<T>;
  onDone(result: T): void;
  onFail(error: unknown): void;
  /** Called once the transfer has stopped and cleaned up. */
  onCancel(): void;
}

/** Runs one transfer while it is mounted, and shows its progress. */
export function TransferStep<T>({
  initialStage,
  runTransfer,
  onDone,
  onFail,
  onCancel,
}: TransferStepProps<T>) {
  const [controller] = useState(() => new AbortController());
  const [stage, setStage] = useState(initialStage);
  const [percent, setPercent] = useState(0);
  const [isCancelling, setIsCancelling] = useState(false);

  function cancelTransfer() {
    setIsCancelling(true);
    controller.abort();
  }

  const startTransfer = useEffectEvent(() =>
    runTransfer({
      signal: controller.signal,
      onProgress(currentStage, fraction) {
        setStage(currentStage);
        setPercent(Math.floor(fraction * 100));
      },
    }).then(onDone),
  );
  const handleError = useEffectEvent((error: unknown) =>
    error instanceof CancelledError ? onCancel() : onFail(error),
  );

  useEffect(() => {
    let isMounted = true;
    startTransfer().catch(error => isMounted && handleError(error));
    return () => {
      isMounted = false;
      controller.abort();
    };
  }, [controller]);
  useKeepAwake();
  useBackButton(cancelTransfer);

  const title = t(`backup.stages.${stage}`);
  return (
    <Screen>
      <MessageView
        icon={STAGE_ICONS[stage]}
        title={title}
        body={t('backup.keepOpen')}
      >
        <View className="w-full max-w-72 gap-3">
          <ProgressBar label={title} fraction={percent / 100} />
          <Text
            aria-hidden
            variant="mono"
            color="textSecondary"
            className="text-center"
          >
            {t('backup.percent', { percent })}
          </Text>
        </View>
      </MessageView>
      <Footer>
        <Button
          label={t('actions.cancel')}
          variant="secondary"
          isBusy={isCancelling}
          onPress={cancelTransfer}
        />
      </Footer>
    </Screen>
  );
}
