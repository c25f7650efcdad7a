export type ExtensionRouteParams = Record<never, never>;

export const extensionRoutes = <></>;
