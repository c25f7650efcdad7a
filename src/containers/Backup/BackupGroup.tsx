export function BackupGroup() {
  return null;
}
