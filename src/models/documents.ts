import { array, object, type InferType } from 'yup';

import {
  createEnumSchema,
  flagSchema,
  idSchema,
  lineSchema,
  optionalDateSchema,
  recordBaseSchema,
} from './recordBase';

export const DOCUMENT_TYPES = [
  'passport',
  'nationalId',
  'driverLicence',
  'residencePermit',
  'custom',
] as const;

export const identityDocumentSchema = recordBaseSchema.shape({
  type: createEnumSchema(['identityDocument']),
  documentType: createEnumSchema(DOCUMENT_TYPES),
  customType: lineSchema,
  holderName: lineSchema,
  nationality: lineSchema,
  number: lineSchema,
  gender: lineSchema,
  birthDate: optionalDateSchema,
  issueDate: optionalDateSchema,
  expiry: optionalDateSchema,
  imageFileIds: array(idSchema).defined(),
  reminder: flagSchema,
});

/** A fixed id keeps the medical card unique in a vault, also after a merge. */
export const MEDICAL_CARD_ID = '00000000-0000-4000-8000-000000000001';

export const medicalCardSchema = recordBaseSchema.shape({
  id: idSchema.oneOf([MEDICAL_CARD_ID]),
  type: createEnumSchema(['medicalCard']),
  bloodType: lineSchema,
  allergies: array(lineSchema).defined(),
  conditions: array(lineSchema).defined(),
  medications: array(lineSchema).defined(),
  organDonor: createEnumSchema(['yes', 'no', 'unset']),
  contacts: array(
    object({ name: lineSchema, relation: lineSchema, phone: lineSchema }),
  ).defined(),
  insurance: object({ provider: lineSchema, policyNumber: lineSchema })
    .defined()
    .nullable(),
});

export type IdentityDocument = InferType<typeof identityDocumentSchema>;
export type MedicalCard = InferType<typeof medicalCardSchema>;
export type EmergencyContact = MedicalCard['contacts'][number];
