/** Every field through which a record or a draft owns an encrypted file. */
export interface FileReferences {
  artFileId?: string | null;
  contentFileId?: string;
  thumbnailFileId?: string | null;
  imageFileIds?: string[];
}

export function getFileIds(owner: object): string[] {
  const references: FileReferences = owner;
  return [
    references.artFileId,
    references.contentFileId,
    references.thumbnailFileId,
    ...(references.imageFileIds ?? []),
  ].filter(fileId => typeof fileId === 'string');
}
