export type SearchRouteParams = { Search: undefined };

export const searchRoutes = <></>;
