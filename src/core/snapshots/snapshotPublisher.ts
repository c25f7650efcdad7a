import { fromByteArray, toByteArray } from 'base64-js';

import { KEY_LENGTH } from '../../device/crypto';
import {
  SNAPSHOT_KINDS,
  type Extensions,
  type SnapshotKind,
} from '../../device/extensions';
import type { Services } from '../../device/services';
import type { VaultId } from '../../models/vaultId';
import { createTaskQueue } from '../createTaskQueue';
import { zeroKeyAfter } from '../vault/keys';
import type { TaskStorage } from '../vault/types';
import { encodeSnapshot, hashSnapshot, sealSnapshot } from './envelope';

/** What the main vault keeps about one snapshot. Both values are base64. */
interface SnapshotState {
  /** A copy of the system's key, so that a rewrite needs no prompt. */
  key: string;
  /** The hash of the published snapshot, or null while that is unknown. */
  hash: string | null;
}

interface SnapshotPublisher {
  hasUsableKey(): Promise<boolean>;
  createKey(): Promise<void>;
  /** Needs a key. Writes nothing if `snapshot` is already published. */
  publish(snapshot: object): Promise<void>;
  remove(): Promise<void>;
}

/**
 * Every change to a snapshot goes through this queue. It spans sessions, so a
 * write that began before a wipe cannot land after it.
 */
export const enqueueSnapshotTask = createTaskQueue();

const DECOY_PUBLISHER: SnapshotPublisher = {
  hasUsableKey: async () => true,
  createKey: async () => undefined,
  publish: async () => undefined,
  remove: async () => undefined,
};

/** The decoy's publisher succeeds without reading or changing anything. */
export function createSnapshotPublisher(
  { crypto, extensions }: Pick<Services, 'crypto' | 'extensions'>,
  vaultId: VaultId,
  storage: TaskStorage,
  kind: SnapshotKind,
): SnapshotPublisher {
  if (vaultId !== 'main') {
    return DECOY_PUBLISHER;
  }
  const entryName = `${kind}Snapshot`;
  const readState = () => storage.readEntry<SnapshotState>(entryName);
  const writeState = (state: SnapshotState | null) =>
    storage.writeEntry(entryName, state);

  async function storeKey(key: Uint8Array) {
    // If a step fails, no copy remains that differs from the system's key.
    await writeState(null);
    await extensions.storeKey(kind, key);
    await writeState({ key: fromByteArray(key), hash: null });
  }

  async function writeIfChanged(
    state: SnapshotState,
    key: Uint8Array,
    snapshot: object,
  ) {
    const plaintext = encodeSnapshot(snapshot);
    const hash = fromByteArray(
      await hashSnapshot(crypto, kind, key, plaintext),
    );
    if (hash === state.hash) {
      return;
    }
    const sealed = await sealSnapshot(crypto, kind, key, plaintext);
    // An interruption must not leave the old hash beside the new snapshot.
    await writeState({ ...state, hash: null });
    await extensions.writeSnapshot(kind, sealed);
    await writeState({ ...state, hash });
  }

  return {
    hasUsableKey: async () =>
      (await readState()) !== null && extensions.isKeyUsable(kind),

    createKey() {
      const key = crypto.getRandomBytes(KEY_LENGTH);
      return zeroKeyAfter(key, storeKey(key));
    },

    async publish(snapshot) {
      const state = await readState();
      if (!state) {
        throw new Error(`snapshot kind ${kind} has no key`);
      }
      const key = toByteArray(state.key);
      await zeroKeyAfter(key, writeIfChanged(state, key, snapshot));
    },

    async remove() {
      await extensions.removeSnapshot(kind);
      if (await readState()) {
        await writeState(null);
      }
    },
  };
}

/** For a wipe of the main vault. One failure does not spare the other kind. */
export function removeSnapshots(extensions: Extensions): Promise<void> {
  return enqueueSnapshotTask(async () => {
    await Promise.all(
      SNAPSHOT_KINDS.map(kind => extensions.removeSnapshot(kind)),
    );
  });
}
