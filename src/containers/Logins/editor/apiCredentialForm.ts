import {
  createFormSchema,
  lineRule,
  textRule,
} from '../../../components/form/formRules';
import type { RecordForm } from '../../../hooks/useRecordEditor';
import { t } from '../../../i18n';
import { LOGIN_RECORD_TYPES } from '../../../models/logins';
import type { RecordFields } from '../../../models/vaultRecord';

export const apiCredentialForm: RecordForm<
  'apiCredential',
  RecordFields<'apiCredential'>
> = {
  type: 'apiCredential',
  paletteTypes: LOGIN_RECORD_TYPES,
  schema: createFormSchema({
    title: lineRule,
    secret: textRule.required(t('logins.api.secretRequired')),
    notes: textRule,
  }),
  toValues: credential => ({
    kind: credential?.kind ?? 'token',
    title: credential?.title ?? '',
    secret: credential?.secret ?? '',
    notes: credential?.notes ?? '',
  }),
  toFields: ({ kind, title, secret, notes }) => ({
    kind,
    title: title.trim(),
    secret,
    notes,
  }),
};
