type BackupRefusal =
  'notBackup' | 'newerVersion' | 'unreasonableParameters' | 'wrongPassphrase';

/** A file can't be opened. A damaged one is a DamagedFileError instead. */
export class BackupRefusedError extends Error {
  override name = 'BackupRefusedError';
  readonly reason: BackupRefusal;

  constructor(reason: BackupRefusal, message: string) {
    super(message);
    this.reason = reason;
  }
}
