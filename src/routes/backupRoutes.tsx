export type BackupRouteParams = Record<never, never>;

export const backupRoutes = <></>;
