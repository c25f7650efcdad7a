export type LoginRouteParams = Record<never, never>;

export const loginRoutes = <></>;
