import type { PickedFile } from '../../device/pickers';

/** A picker's temporary copy, or a camera photo that exists only in memory. */
export type ImportSource = PickedFile | { name: string; bytes: Uint8Array };
