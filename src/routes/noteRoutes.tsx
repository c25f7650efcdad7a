import { NoteScreen } from '../containers/Notes/NoteScreen';
import { VaultStack } from './vaultStack';

export type NoteRouteParams = {
  Note: { recordId: string } | undefined;
};

export const noteRoutes = (
  <VaultStack.Screen
    name="Note"
    component={NoteScreen}
    getId={({ params }) => params?.recordId}
  />
);
