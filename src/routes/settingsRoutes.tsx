export type SettingsRouteParams = Record<never, never>;

export const settingsRoutes = <></>;
