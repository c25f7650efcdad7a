export function useSnapshotSync(): void {}
