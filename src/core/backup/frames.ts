import { number, object, string, type Schema } from 'yup';

import { concatBytes, decodeUtf8, encodeUtf8 } from '../bytes';
import { DamagedFileError } from '../errors';
import type { ByteReader } from '../files/types';

const PREFIX_LENGTH = 4;
const countSchema = number().integer().min(0).defined();

export const manifestSchema = object({
  createdAt: string().datetime().required(),
  recordCount: countSchema,
  fileCount: countSchema,
}).defined();

export const fileEntrySchema = object({
  fileId: string().required(),
  byteCount: countSchema,
}).defined();

/** A frame is a JSON value after its length in bytes. */
export function encodeFrame(value: object): Uint8Array {
  const json = encodeUtf8(JSON.stringify(value));
  const prefix = new Uint8Array(PREFIX_LENGTH);
  new DataView(prefix.buffer).setUint32(0, json.length);
  return concatBytes([prefix, json]);
}

export async function readExactly(readBytes: ByteReader, byteCount: number) {
  const bytes = await readBytes(byteCount);
  if (bytes.length < byteCount) {
    throw new DamagedFileError(
      `the body ends after ${bytes.length} of ${byteCount} bytes`,
    );
  }
  return bytes;
}

/** Returns the frame's JSON, still encoded. */
export async function readFrame(readBytes: ByteReader): Promise<Uint8Array> {
  const prefix = await readExactly(readBytes, PREFIX_LENGTH);
  const view = new DataView(prefix.buffer, prefix.byteOffset);
  return readExactly(readBytes, view.getUint32(0));
}

export function parseFrame<T>(frame: Uint8Array, schema: Schema<T>): T {
  try {
    return schema.validateSync(JSON.parse(decodeUtf8(frame)), { strict: true });
  } catch {
    // Both parsers' messages can quote the content.
    throw new DamagedFileError('a frame does not match its schema');
  }
}
