import { delMany, get, set } from 'idb-keyval';

import type { Extensions, SnapshotKind } from '../../src/device/extensions';
import { createEmitter } from '../device/createEmitter';
import { getDeviceState, setDeviceState } from '../device/deviceState';

/** Fires when the phone would reload its widgets. */
export const snapshotEvents = createEmitter<SnapshotKind>();

async function readBytes(name: string): Promise<Uint8Array | null> {
  return (await get<Uint8Array>(name)) ?? null;
}

/** What a new biometric enrolment does. */
export function invalidateAutofillKey(): Promise<void> {
  return delMany(['snapshotKey:autofill']);
}

export const extensions: Extensions = {
  get platform() {
    return getDeviceState().platform;
  },
  storeKey: (kind, key) => set(`snapshotKey:${kind}`, key.slice()),
  isKeyUsable: async kind => (await readBytes(`snapshotKey:${kind}`)) !== null,
  async writeSnapshot(kind, sealed) {
    await set(`snapshot:${kind}`, sealed);
    snapshotEvents.emit(kind);
  },
  async removeSnapshot(kind) {
    await delMany([`snapshot:${kind}`, `snapshotKey:${kind}`]);
    snapshotEvents.emit(kind);
  },
  readWidgetKey: () => readBytes('snapshotKey:widgets'),
  readWidgetSnapshot: () => readBytes('snapshot:widgets'),
  isAutofillProvider: async () => getDeviceState().isAutofillProvider,
  // The panel stands in for the system settings.
  openAutofillSettings: async () =>
    setDeviceState({ lifecycleState: 'background' }),
};
