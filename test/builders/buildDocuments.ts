import { randomUUID } from 'node:crypto';

import {
  MEDICAL_CARD_ID,
  type IdentityDocument,
  type MedicalCard,
} from '../../src/models/documents';
import type { VaultDirectory, VaultFile } from '../../src/models/files';
import { buildRecordBase } from './buildRecordBase';

export const PDF_BYTES = Uint8Array.from(Buffer.from('%PDF-1.7\n%%EOF\n'));
export const JPEG_BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 0xe1, 0xff, 0xd9);

export function buildIdentityDocument(
  fields: Partial<IdentityDocument> = {},
): IdentityDocument {
  return {
    ...buildRecordBase(),
    type: 'identityDocument',
    documentType: 'passport',
    customType: '',
    holderName: 'Alex Sample',
    nationality: 'British',
    number: '925074821',
    gender: '',
    birthDate: null,
    issueDate: null,
    expiry: null,
    imageFileIds: [],
    reminder: false,
    ...fields,
  };
}

export function buildMedicalCard(
  fields: Partial<MedicalCard> = {},
): MedicalCard {
  return {
    ...buildRecordBase(),
    id: MEDICAL_CARD_ID,
    type: 'medicalCard',
    bloodType: '',
    allergies: [],
    conditions: [],
    medications: [],
    organDonor: 'unset',
    contacts: [],
    insurance: null,
    ...fields,
  };
}

/** The directory's id is its `name`. */
export function buildDirectory(
  name: string,
  parentId: string | null = null,
  fields: Partial<VaultDirectory> = {},
): VaultDirectory {
  return {
    ...buildRecordBase(),
    id: name,
    type: 'directory',
    name,
    icon: 'folder',
    parentId,
    ...fields,
  };
}

/** By default, `contentFileId` names no stored file. */
export function buildVaultFile(fields: Partial<VaultFile> = {}): VaultFile {
  return {
    ...buildRecordBase(),
    type: 'file',
    directoryId: null,
    name: 'Lease.pdf',
    mime: 'application/pdf',
    size: PDF_BYTES.length,
    contentFileId: randomUUID(),
    thumbnailFileId: null,
    ...fields,
  };
}
