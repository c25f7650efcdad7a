import type { CryptoProvider } from '../../device/crypto';
import type { Database } from '../../device/database';
import type { FileSystem } from '../../device/fileSystem';
import type { StorageServices } from '../../device/services';
import { VAULT_IDS } from '../../models/vaultId';
import { NO_BACKOFF } from './backoff';
import { isDatabaseDamage, VaultFaultError } from './faults';
import { createHeader, readHeader, writeHeader, type Header } from './header';
import {
  ARGON2_PARAMETERS,
  createUnusedSlot,
  loadDeviceSecret,
  SALT_LENGTH,
  zeroKeyAfter,
} from './keys';
import { openDatabase } from './sqlite';

const HEADER_FILE_NAME = 'header.sqlite';

/** What one operation of the vault manager works with. */
export interface HeaderContext extends StorageServices {
  readonly deviceSecret: Uint8Array;
  /** The header as last committed. */
  header: Header;
  /** Commits `changes` in one transaction. */
  updateHeader(changes: Partial<Header>): Promise<void>;
}

function createInitialHeader(crypto: CryptoProvider): Header {
  return {
    salt: crypto.getRandomBytes(SALT_LENGTH),
    argon2: ARGON2_PARAMETERS,
    wrappedDataKeys: {
      main: createUnusedSlot(crypto),
      decoy: createUnusedSlot(crypto),
    },
    backoffs: { main: NO_BACKOFF, decoy: NO_BACKOFF },
    setupVaultId: 'main',
    isPasscodeComparisonPending: false,
    isDecoyCleanupPending: true,
  };
}

/**
 * The header is committed before the vault directories are created. With one of
 * them present, a missing header is damage and must not lead to onboarding.
 */
async function hasVaultDirectory(fileSystem: FileSystem) {
  const names = await fileSystem.listDirectory(fileSystem.dataDirectory);
  return VAULT_IDS.some(vaultId => names.includes(vaultId));
}

function throwHeaderFault(error: unknown): never {
  throw isDatabaseDamage(error)
    ? new VaultFaultError('storageUnreadable', String(error))
    : error;
}

function openHeader(services: StorageServices, mustExist: boolean) {
  const directory = services.fileSystem.dataDirectory;
  return openDatabase(
    services,
    { directory, fileName: HEADER_FILE_NAME },
    { mustExist },
  ).catch(throwHeaderFault);
}

/** Whether no set-up has committed a header on this device yet. */
export async function isNewInstall(
  services: StorageServices,
): Promise<boolean> {
  const { fileSystem } = services;
  if (await hasVaultDirectory(fileSystem)) {
    return false;
  }
  const path = `${fileSystem.dataDirectory}/${HEADER_FILE_NAME}`;
  if ((await fileSystem.getFileSize(path)) === null) {
    return true;
  }
  const { database, isEmpty } = await openHeader(services, true);
  await database.close();
  return isEmpty;
}

/** Creates the device secret and a header that is waiting for main's set-up. */
export async function initializeInstall(
  services: StorageServices,
): Promise<void> {
  (await loadDeviceSecret(services, { canCreate: true })).fill(0);
  await services.fileSystem.createDirectory(services.fileSystem.dataDirectory);
  const { database } = await openHeader(services, false);
  try {
    await createHeader(database, createInitialHeader(services.crypto));
  } finally {
    await database.close();
  }
}

async function createContext(
  services: StorageServices,
  database: Database,
): Promise<HeaderContext> {
  const context: HeaderContext = {
    ...services,
    header: await readHeader(database).catch(throwHeaderFault),
    deviceSecret: await loadDeviceSecret(services, { canCreate: false }),
    async updateHeader(changes) {
      const header = { ...context.header, ...changes };
      await writeHeader(database, header);
      context.header = header;
    },
  };
  return context;
}

/** Opens the header and reads the device secret, for `action` only. */
export async function withHeaderContext<T>(
  services: StorageServices,
  action: (context: HeaderContext) => Promise<T>,
): Promise<T> {
  const { database } = await openHeader(services, true);
  try {
    const context = await createContext(services, database);
    return await zeroKeyAfter(context.deviceSecret, action(context));
  } finally {
    await database.close();
  }
}
