/** Converts a percent-encoded `file://` URI to a path. */
export function toFilePath(fileUri: string): string {
  const encodedPath = /^file:\/\/(\/.*)$/.exec(fileUri)?.[1];
  if (encodedPath === undefined) {
    throw new Error('fileUri does not start with file:///');
  }
  return decodeURIComponent(encodedPath);
}
