import { useState } from 'react';

import {
  getBackupErrorMessage,
  getRestoreErrorMessage,
} from '../../core/backup/getBackupErrorMessage';
import { t } from '../../i18n';
import { FailureStep } from './FailureStep';
import { TransferStep, type TransferStepProps } from './TransferStep';

const ERROR_FORMATTERS = {
  backup: getBackupErrorMessage,
  restore: getRestoreErrorMessage,
};

type RetryableTransferStepProps<T> = Omit<TransferStepProps<T>, 'onFail'> & {
  direction: keyof typeof ERROR_FORMATTERS;
};

/** A transfer that names the cause of its failure and offers to try again. */
export function RetryableTransferStep<T>({
  direction,
  ...transferProps
}: RetryableTransferStepProps<T>) {
  const [message, setMessage] = useState<string | null>(null);
  return message === null ? (
    <TransferStep
      {...transferProps}
      onFail={error => setMessage(ERROR_FORMATTERS[direction](error))}
    />
  ) : (
    <FailureStep
      headerTitle={t(`${direction}.title`)}
      title={t(`${direction}.failedTitle`)}
      message={message}
      action={{ label: t('actions.tryAgain'), onPress: () => setMessage(null) }}
      onLeave={transferProps.onCancel}
    />
  );
}
