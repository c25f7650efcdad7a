export type NoteRouteParams = Record<never, never>;

export const noteRoutes = <></>;
