import { SearchScreen } from '../containers/Search/SearchScreen';
import { VaultStack } from './vaultStack';

export type SearchRouteParams = { Search: undefined };

export const searchRoutes = (
  <VaultStack.Screen
    name="Search"
    component={SearchScreen}
    options={{ animation: 'fade' }}
  />
);
