import { useFormikContext } from 'formik';
import { View } from 'react-native';
import { object, string } from 'yup';

import { FormTextField } from '../../components/form/FormTextField';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { getRestoreErrorMessage } from '../../core/backup/getBackupErrorMessage';
import { normalizeFileName } from '../../core/import/fileNames';
import { t } from '../../i18n';
import { FormStep, type SubmitKeyProps } from './FormStep';

const schema = object({
  passphrase: string().required(t('restore.passphraseRequired')),
});

/** A refusal is the form's status, because a blur revalidates its errors. */
function PassphraseField(submitKeyProps: SubmitKeyProps) {
  const { values, status } = useFormikContext<{ passphrase: string }>();
  const isRefused = status?.passphrase === values.passphrase;
  return (
    <FormTextField
      name="passphrase"
      label={t('backup.passphrase')}
      isSecret
      autoFocus
      {...(isRefused && { error: status.message })}
      {...submitKeyProps}
    />
  );
}

interface EnterPassphraseStepProps {
  fileName: string | null;
  /** A rejection is shown under the field. */
  onSubmit(passphrase: string): Promise<void>;
  onLeave(): void;
}

export function EnterPassphraseStep({
  fileName,
  onSubmit,
  onLeave,
}: EnterPassphraseStepProps) {
  return (
    <FormStep
      headerTitle={t('restore.title')}
      title={t('restore.passphraseTitle')}
      body={t('restore.passphraseBody')}
      initialValues={{ passphrase: '' }}
      validationSchema={schema}
      submitLabel={t('restore.open')}
      onSubmit={({ passphrase }, { setStatus }) =>
        onSubmit(passphrase).catch(error =>
          setStatus({ passphrase, message: getRestoreErrorMessage(error) }),
        )
      }
      onLeave={onLeave}
    >
      {submitKeyProps => (
        <>
          <View className="flex-row items-center gap-3 rounded-group bg-surface p-4">
            <Icon name="file-lock-outline" color="accentText" />
            <Text variant="rowTitle" numberOfLines={1} className="flex-1">
              {normalizeFileName(fileName) || t('restore.unnamedFile')}
            </Text>
          </View>
          <PassphraseField {...submitKeyProps} />
        </>
      )}
    </FormStep>
  );
}
