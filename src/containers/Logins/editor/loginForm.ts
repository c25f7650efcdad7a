import { object, string } from 'yup';

import {
  createFormSchema,
  lineRule,
  textRule,
} from '../../../components/form/formRules';
import {
  parsePositiveInteger,
  parseTotpText,
} from '../../../core/totp/parseTotpText';
import type { RecordForm } from '../../../hooks/useRecordEditor';
import { t } from '../../../i18n';
import { LOGIN_RECORD_TYPES } from '../../../models/logins';
import type { RecordFields } from '../../../models/vaultRecord';
import { toCodeValues, toTotp, type CodeValues } from './codeValues';

export interface LoginValues extends Omit<RecordFields<'login'>, 'totp'> {
  code: CodeValues;
}

const codeRule = object({
  text: string().test(
    'code',
    t('logins.code.invalid'),
    text => !text || parseTotpText(text).valid,
  ),
  periodText: string().test(
    'period',
    t('logins.code.periodInvalid'),
    (periodText = '', { parent }) => {
      const result = parseTotpText((parent as Partial<CodeValues>).text ?? '');
      const isInUse = result.valid && result.isBareSecret;
      return !isInUse || parsePositiveInteger(periodText) !== undefined;
    },
  ),
});

const titleRule = lineRule.test(
  'notEmpty',
  t('logins.nothingEntered'),
  (title, { parent }) => {
    const { website, username, password, code } =
      parent as Partial<LoginValues>;
    return [title, website, username, password, code?.text].some(text =>
      text?.trim(),
    );
  },
);

export const loginForm: RecordForm<'login', LoginValues> = {
  type: 'login',
  paletteTypes: LOGIN_RECORD_TYPES,
  schema: createFormSchema({
    title: titleRule,
    website: lineRule,
    username: lineRule,
    password: lineRule,
    notes: textRule,
    code: codeRule,
  }),
  toValues: login => ({
    title: login?.title ?? '',
    website: login?.website ?? '',
    username: login?.username ?? '',
    password: login?.password ?? '',
    notes: login?.notes ?? '',
    code: toCodeValues(login?.totp ?? null),
  }),
  toFields: ({ title, website, username, password, notes, code }) => ({
    title: title.trim(),
    website: website.trim(),
    username: username.trim(),
    password,
    notes,
    totp: toTotp(code),
  }),
};
