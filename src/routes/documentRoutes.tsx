export type DocumentRouteParams = Record<never, never>;

export const documentRoutes = <></>;
