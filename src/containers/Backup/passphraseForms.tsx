import { object, string } from 'yup';

import { FormTextField } from '../../components/form/FormTextField';
import {
  isPassphraseLongEnough,
  MIN_PASSPHRASE_LENGTH,
  normalizePassphrase,
  parseGeneratedPassphrase,
} from '../../core/backup/passphrase';
import { t } from '../../i18n';
import { FormStep } from './FormStep';

interface PassphraseStepProps {
  onChosen(passphrase: string): void;
  onLeave(): void;
}

export function ConfirmPassphraseStep({
  passphrase,
  onChosen,
  onLeave,
}: PassphraseStepProps & { passphrase: string }) {
  const schema = object({
    typed: string().test(
      'matches',
      t('backup.confirm.mismatch'),
      (typed = '') => parseGeneratedPassphrase(typed) === passphrase,
    ),
  });
  return (
    <FormStep
      headerTitle={t('backup.title')}
      title={t('backup.confirm.title')}
      body={t('backup.confirm.body')}
      initialValues={{ typed: '' }}
      validationSchema={schema}
      submitLabel={t('backup.create')}
      onSubmit={() => onChosen(passphrase)}
      onLeave={onLeave}
    >
      {submitKeyProps => (
        <FormTextField
          name="typed"
          label={t('backup.passphrase')}
          variant="mono"
          isVerbatim
          autoFocus
          autoCapitalize="characters"
          {...submitKeyProps}
        />
      )}
    </FormStep>
  );
}

const ownPassphraseSchema = object({
  passphrase: string().test(
    'length',
    t('backup.own.tooShort', { length: MIN_PASSPHRASE_LENGTH }),
    (passphrase = '') => isPassphraseLongEnough(passphrase),
  ),
  repeated: string().test(
    'matches',
    t('backup.own.mismatch'),
    (repeated = '', { parent }) =>
      normalizePassphrase(repeated).trim() ===
      normalizePassphrase(parent.passphrase ?? '').trim(),
  ),
});

export function OwnPassphraseStep({ onChosen, onLeave }: PassphraseStepProps) {
  return (
    <FormStep
      headerTitle={t('backup.title')}
      title={t('backup.own.title')}
      body={t('backup.own.body')}
      initialValues={{ passphrase: '', repeated: '' }}
      validationSchema={ownPassphraseSchema}
      submitLabel={t('backup.create')}
      onSubmit={({ passphrase }) => onChosen(passphrase)}
      onLeave={onLeave}
    >
      {submitKeyProps => (
        <>
          <FormTextField
            name="passphrase"
            label={t('backup.passphrase')}
            hint={t('backup.own.hint', { length: MIN_PASSPHRASE_LENGTH })}
            isSecret
            autoFocus
          />
          <FormTextField
            name="repeated"
            label={t('backup.own.repeat')}
            isSecret
            {...submitKeyProps}
          />
        </>
      )}
    </FormStep>
  );
}
