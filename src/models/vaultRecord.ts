import type { InferType } from 'yup';

import { identityDocumentSchema, medicalCardSchema } from './documents';
import { vaultDirectorySchema, vaultFileSchema } from './files';
import { apiCredentialSchema, loginSchema } from './logins';
import { noteSchema } from './note';
import type { RecordBase } from './recordBase';
import {
  bankAccountSchema,
  licenceSchema,
  loyaltyCardSchema,
  paymentCardSchema,
} from './wallet';

const RECORD_SCHEMAS = {
  paymentCard: paymentCardSchema,
  bankAccount: bankAccountSchema,
  loyaltyCard: loyaltyCardSchema,
  licence: licenceSchema,
  login: loginSchema,
  apiCredential: apiCredentialSchema,
  identityDocument: identityDocumentSchema,
  medicalCard: medicalCardSchema,
  directory: vaultDirectorySchema,
  file: vaultFileSchema,
  note: noteSchema,
};

export type RecordType = keyof typeof RECORD_SCHEMAS;
export type RecordOfType<T extends RecordType> = InferType<
  (typeof RECORD_SCHEMAS)[T]
>;
export type VaultRecord = RecordOfType<RecordType>;

/** The fields that are particular to one record type. */
export type RecordFields<T extends RecordType> = Omit<
  RecordOfType<T>,
  keyof RecordBase | 'type'
>;

export const RECORD_TYPES = Object.keys(RECORD_SCHEMAS) as RecordType[];

/** Throws without quoting a value, which yup's own messages would do. */
export function validateRecord(record: VaultRecord): void {
  const isValid =
    RECORD_TYPES.includes(record.type) &&
    RECORD_SCHEMAS[record.type].isValidSync(record, { strict: true });
  if (!isValid) {
    throw new TypeError(
      `record ${record.id} does not match the schema of type ${record.type}`,
    );
  }
}
