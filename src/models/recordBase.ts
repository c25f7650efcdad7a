import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { array, boolean, number, object, string, type InferType } from 'yup';

import {
  MAX_CUSTOM_FIELD_COUNT,
  MAX_LINE_LENGTH,
  MAX_TEXT_LENGTH,
} from './limits';
import { VAULT_IDS } from './vaultId';

// Absent text is stored as ''. An absent date, id or number is stored as null.
export const lineSchema = string().defined().max(MAX_LINE_LENGTH);
export const textSchema = string().defined().max(MAX_TEXT_LENGTH);
export const flagSchema = boolean().defined();
export const idSchema = string().required().max(MAX_LINE_LENGTH);
export const optionalIdSchema = idSchema.nullable();
/** YYYY-MM-DD, without a time or a time zone. */
export const optionalDateSchema = string()
  .matches(/^\d{4}-\d{2}-\d{2}$/)
  .test('exists', date => !date || isValid(parseISO(date)))
  .defined()
  .nullable();

export function createEnumSchema<const T extends string>(values: readonly T[]) {
  return string<T>().oneOf(values).defined();
}

const customFieldSchema = object({
  label: lineSchema,
  value: textSchema,
  hidden: flagSchema,
});

export type CustomField = InferType<typeof customFieldSchema>;

export const recordBaseSchema = object({
  id: idSchema,
  vaultId: createEnumSchema(VAULT_IDS),
  createdAt: string().datetime().required(),
  updatedAt: string().datetime().required(),
  favourite: flagSchema,
  pinned: flagSchema,
  palette: number().integer().min(0).max(9).defined(),
  customFields: array(customFieldSchema).max(MAX_CUSTOM_FIELD_COUNT).defined(),
});

export type RecordBase = InferType<typeof recordBaseSchema>;

/** The fields that the owner can edit on every record type. */
export type CommonFields = Pick<
  RecordBase,
  'favourite' | 'pinned' | 'palette' | 'customFields'
>;
