export type WalletRouteParams = Record<never, never>;

export const walletRoutes = <></>;
