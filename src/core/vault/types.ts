import type { BiometricFailure, BiometricPrompt } from '../../device/keyStore';
import type { VaultId } from '../../models/vaultId';
import type { EncryptedFileStore } from '../files/types';

/** The vault stores any JSON value that has an id. */
export interface StoredRecord {
  id: string;
}

export interface RecordChange<T extends StoredRecord = StoredRecord> {
  putRecords?: T[];
  deleteRecordIds?: string[];
}

/** The storage that stays usable for a task that `close` waits for. */
export type TaskStorage = Pick<
  VaultSession,
  'commit' | 'readEntry' | 'writeEntry'
>;

/** An unlocked vault. After `close`, every method rejects. */
export interface VaultSession {
  readonly vaultId: VaultId;
  readonly files: EncryptedFileStore;
  /** Aborted when `close` is called. Long operations stop on it. */
  readonly signal: AbortSignal;
  readRecords<T extends StoredRecord>(): Promise<{
    records: T[];
    damagedRecordIds: string[];
  }>;
  /** Applies `change` in one durable transaction: deletes, then puts. */
  commit(change: RecordChange): Promise<void>;
  /**
   * Reads an encrypted value that is not a record, such as the draft. Returns
   * null if it is missing or damaged. `name` is stored unencrypted.
   */
  readEntry<T>(name: string): Promise<T | null>;
  /** A null `value` deletes the entry. */
  writeEntry(name: string, value: unknown): Promise<void>;
  /** Runs `task`, which `close` waits for. `storage` works until it ends. */
  runBeforeClose<T>(task: (storage: TaskStorage) => Promise<T>): Promise<T>;
  /** Finishes the writes already requested, then zeroes the data key. */
  close(): Promise<void>;
}

/** A condition that prevents an unlock. docs/security.md has the causes. */
export type VaultFault =
  | 'deviceKeyUnreadable'
  | 'newerFormat'
  | 'storageFull'
  | 'storageUnreadable'
  | 'vaultDamaged'
  | 'unexpectedError';

export type FaultResult = { status: 'fault'; fault: VaultFault };

export type VaultStatus =
  | { status: 'needsSetup' }
  | { status: 'locked'; lockoutSeconds: number }
  | FaultResult;

/** `lockoutSeconds` is the visible backoff; 0 allows another attempt now. */
export type PasscodeFailure =
  { status: 'rejected'; lockoutSeconds: number } | FaultResult;

type UnlockSuccess = { status: 'success'; session: VaultSession };
export type UnlockResult = UnlockSuccess | PasscodeFailure;
export type PasscodeResult = { status: 'success' } | PasscodeFailure;

/** The new passcode was refused: "Choose a different passcode". */
export type PasscodeInUse = { status: 'passcodeInUse' };

/**
 * Operations on the header and its two key slots. They run one at a time. Each
 * one that takes a session checks `passcode` against that vault only, with the
 * same backoff as an unlock. One session is open at a time: a successful unlock
 * closes the previous one.
 */
export interface VaultManager {
  getStatus(): Promise<VaultStatus>;
  setUp(passcode: string): Promise<UnlockResult | PasscodeInUse>;
  unlockWithPasscode(passcode: string): Promise<UnlockResult>;
  unlockWithBiometrics(
    prompt: BiometricPrompt,
  ): Promise<UnlockResult | { status: BiometricFailure }>;
  /** Closes a session whose content failed to load, and classifies `error`. */
  closeAfterFailedLoad(
    session: VaultSession,
    error: unknown,
  ): Promise<FaultResult>;
  verifyPasscode(
    session: VaultSession,
    passcode: string,
  ): Promise<PasscodeResult>;
  /**
   * Checks, in either vault, a biometric that was enrolled when the biometric
   * key was stored. It opens no vault and resets no counter.
   */
  verifyBiometrics(
    session: VaultSession,
    prompt: BiometricPrompt,
  ): Promise<PasscodeResult | { status: BiometricFailure }>;
  changePasscode(
    session: VaultSession,
    passcode: string,
    newPasscode: string,
  ): Promise<PasscodeResult | PasscodeInUse>;
  setDecoyPasscode(
    session: VaultSession,
    passcode: string,
    decoyPasscode: string,
  ): Promise<PasscodeResult | PasscodeInUse>;
  clearDecoyPasscode(
    session: VaultSession,
    passcode: string,
  ): Promise<PasscodeResult>;
  /** Stores or deletes the biometric key. Does nothing in the decoy. */
  setBiometricKeyStored(
    session: VaultSession,
    isStored: boolean,
  ): Promise<void>;
  /** On success `session` is closed and the status is `needsSetup`. */
  wipe(session: VaultSession, passcode: string): Promise<PasscodeResult>;
  /**
   * Erases only what can't be opened. After `vaultDamaged` that is the damaged
   * vault. Otherwise it is both vaults, if no passcode can open either.
   */
  startOver(): Promise<void>;
}

export interface VaultManagerOptions {
  /**
   * Removes what a vault keeps outside its directory: settings, reminders and
   * snapshots. Runs after its slot is erased, and again after an interruption.
   */
  onVaultErased(vaultId: VaultId): Promise<void>;
}
