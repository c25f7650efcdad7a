import { readdirSync, readFileSync, statSync } from 'node:fs';

import Sqlite from 'better-sqlite3';

import { createVaultManager } from '../../src/core/vault/createVaultManager';
import type { VaultSession } from '../../src/core/vault/types';
import type { VaultId } from '../../src/models/vaultId';
import {
  createFakeStorageServices,
  type FakeStorageOptions,
} from '../fakes/createFakeStorageServices';

export const MAIN_PASSCODE = '123456';
export const DECOY_PASSCODE = '654321';
export const NEW_PASSCODE = '246802';
export const WRONG_PASSCODE = '000000';
export const PROMPT = { title: 'Unlock', cancelLabel: 'Cancel' };
export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;

export function getSession(result: {
  status: string;
  session?: VaultSession;
}): VaultSession {
  if (!result.session) {
    throw new Error(`expected a session, received ${JSON.stringify(result)}`);
  }
  return result.session;
}

export async function readRecordIds(session: VaultSession) {
  const { records } = await session.readRecords();
  return records.map(record => record.id);
}

/** One phone: its storage, and the vault manager of the running app. */
export class VaultHarness {
  readonly services;
  readonly erasedVaultIds: VaultId[] = [];
  manager;

  constructor(options?: FakeStorageOptions) {
    this.services = createFakeStorageServices(options);
    this.manager = this.createManager();
  }

  private createManager() {
    return createVaultManager(this.services, {
      onVaultErased: async vaultId => {
        await this.services.settingsStorage.removeItem(vaultId);
        this.erasedVaultIds.push(vaultId);
      },
    });
  }

  /** Starts a new process, which has only what was stored. */
  restart() {
    this.services.faults.reset();
    this.manager = this.createManager();
  }

  async setUp(passcode = MAIN_PASSCODE) {
    return getSession(await this.manager.setUp(passcode));
  }

  async unlock(passcode = MAIN_PASSCODE) {
    return getSession(await this.manager.unlockWithPasscode(passcode));
  }

  /** Creates both vaults with one record each, and leaves main open. */
  async setUpBothVaults() {
    const main = await this.setUp();
    await main.commit({ putRecords: [{ id: 'main-record' }] });
    await this.manager.setDecoyPasscode(main, MAIN_PASSCODE, DECOY_PASSCODE);
    const decoy = await this.unlock(DECOY_PASSCODE);
    await decoy.commit({ putRecords: [{ id: 'decoy-record' }] });
    return this.unlock();
  }

  /** Returns the result of the last attempt. */
  async failUnlock(attemptCount = 1) {
    for (let index = 1; index < attemptCount; index++) {
      await this.manager.unlockWithPasscode(WRONG_PASSCODE);
    }
    return this.manager.unlockWithPasscode(WRONG_PASSCODE);
  }

  getPath(relativePath: string) {
    return `${this.services.fileSystem.dataDirectory}/${relativePath}`;
  }

  /** Runs SQL on a stored database, behind the app's back. */
  runSql(relativePath: string, sql: string, ...parameters: unknown[]) {
    const database = new Sqlite(this.getPath(relativePath));
    try {
      const statement = database.prepare(sql);
      return statement.reader
        ? statement.all(...parameters)
        : statement.run(...parameters);
    } finally {
      database.close();
    }
  }

  /** Maps the path of each file under a data subdirectory to its content. */
  readFiles(relativePath = '') {
    const directory = this.getPath(relativePath);
    return Object.fromEntries(
      readdirSync(directory, { recursive: true, encoding: 'utf8' })
        .filter(name => statSync(`${directory}/${name}`).isFile())
        .map(name => [name, readFileSync(`${directory}/${name}`, 'latin1')]),
    );
  }
}
