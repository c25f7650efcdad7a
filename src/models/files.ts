import { number, type InferType } from 'yup';

import {
  createEnumSchema,
  idSchema,
  lineSchema,
  optionalIdSchema,
  recordBaseSchema,
} from './recordBase';

export const vaultDirectorySchema = recordBaseSchema.shape({
  type: createEnumSchema(['directory']),
  name: lineSchema,
  icon: lineSchema,
  /** Null at the root. */
  parentId: optionalIdSchema,
});

export const vaultFileSchema = recordBaseSchema.shape({
  type: createEnumSchema(['file']),
  /** Null at the root. */
  directoryId: optionalIdSchema,
  name: lineSchema,
  mime: lineSchema,
  size: number().integer().min(1).defined(),
  contentFileId: idSchema,
  thumbnailFileId: optionalIdSchema,
});

export type VaultDirectory = InferType<typeof vaultDirectorySchema>;
export type VaultFile = InferType<typeof vaultFileSchema>;
export type DirectoryItem = VaultDirectory | VaultFile;
